import type { ShipmentPlan } from '../../src/domain/shipments/shipment';
import { QUIET_SERIAL } from './logins';
import { ROUTES, type Route } from './routes';

/** A demo shipment. Its times are hours from the moment of seeding, so the past is negative. */
export interface Load {
  serial: string;
  plan: Partial<ShipmentPlan> & { name: string };
  route: Route;
  departs: number;
  arrives: number;
  usual_c: number;
  /** Degrees added to the usual temperature. */
  drift?: (hour: number) => number;
  openedFrom?: number;
  lastReport?: number;
  suspended?: number;
  closed?: number;
  released?: boolean;
}

function bump(peakHour: number, hours: number, degrees: number): (hour: number) => number {
  return (hour) => degrees * Math.exp(-(((hour - peakHour) / hours) ** 2));
}

/** Cooling that failed 40 minutes before seeding: 8 °C is passed a few minutes after it. */
function failedCooling(hour: number): number {
  return hour < -2 / 3 ? 0 : 14 * (1 - Math.exp(-(hour + 2 / 3) / 2.65));
}

const frozen = { temp_min: -25, temp_max: -15 };

/** A tracker's loads are listed oldest first. */
export const LOADS: Load[] = [
  {
    serial: QUIET_SERIAL,
    plan: { name: 'Insulin pens to Berlin' },
    route: ROUTES.rotterdamToBerlin,
    departs: -4,
    arrives: 5,
    usual_c: 5,
    lastReport: 0,
  },
  {
    serial: 'CW24018831',
    plan: { name: 'MMR vaccines to Madrid', reference: 'LOT-7731A', allowance_min: 240 },
    route: ROUTES.puursToMadrid,
    departs: -52,
    arrives: 16,
    usual_c: 4.8,
    drift: bump(-30, 1.1, 4.6),
  },
  {
    serial: 'CW24020457',
    plan: { name: 'Frozen tuna to Seattle', ...frozen, reference: 'PO-55102', offline_limit_min: 360 },
    route: ROUTES.yokohamaToSeattle,
    departs: -204,
    arrives: 96,
    usual_c: -20.5,
    drift: bump(-120, 7, 7.5),
  },
  {
    serial: 'CW24017702',
    plan: { name: 'Flu vaccines to Vienna', reference: 'LOT-2290F' },
    route: ROUTES.baselToVienna,
    departs: -9,
    arrives: 4,
    usual_c: 4.6,
    drift: failedCooling,
  },
  {
    serial: 'CW24019964',
    plan: { name: 'Polio vaccines to Kampala' },
    route: ROUTES.nairobiToKampala,
    departs: -26,
    arrives: 8,
    usual_c: 5.4,
    lastReport: -2.5,
  },
  {
    serial: 'CW24021133',
    plan: { name: 'Strawberries to Lyon', temp_min: 0, temp_max: 5 },
    route: ROUTES.huelvaToLyon,
    departs: -31,
    arrives: 11,
    usual_c: 2.2,
    openedFrom: -0.4,
  },
  {
    serial: 'CW24016520',
    plan: { name: 'Fresh salmon to Hamburg', temp_min: -1, temp_max: 3 },
    route: ROUTES.bergenToHamburg,
    departs: -29,
    arrives: 9,
    usual_c: 0.9,
    suspended: -1.5,
  },
  {
    serial: 'CW24015248',
    plan: { name: 'mRNA vials to Chicago', temp_min: -80, temp_max: -60 },
    route: ROUTES.memphisToChicago,
    departs: -15,
    arrives: -1,
    usual_c: -72,
  },
  {
    serial: 'CW24011009',
    plan: { name: 'BCG vaccines to Hyderabad', reference: 'LOT-0412B' },
    route: ROUTES.puneToHyderabad,
    departs: -220,
    arrives: -203,
    usual_c: 5.1,
    closed: -202,
    released: true,
  },
  {
    serial: 'CW24011009',
    plan: { name: 'Rotavirus vaccines to Hyderabad' },
    route: ROUTES.puneToHyderabad,
    departs: -120,
    arrives: -102,
    usual_c: 4.2,
    drift: bump(-110, 1.5, -3.6),
    closed: -101,
  },
  {
    serial: 'CW24011009',
    plan: { name: 'Hepatitis B vaccines to Hyderabad' },
    route: ROUTES.puneToHyderabad,
    departs: -7,
    arrives: 11,
    usual_c: 5.2,
  },
  {
    serial: 'CW24013376',
    plan: { name: 'Ice cream to Melbourne', ...frozen },
    route: ROUTES.sydneyToMelbourne,
    departs: -44,
    arrives: -31,
    usual_c: -21,
    closed: -30,
  },
];

export const IDLE_SERIALS = ['CW24022001', 'CW24022002', 'CW24022003'];
