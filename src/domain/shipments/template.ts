import type { TempRange } from './range';
import type { ShipmentPlan } from './shipment';

/** A plan that its creator shares with the organisation. It goes by its shipment's name. */
export interface Template {
  id: string;
  org_id: string;
  created_by: string;
  shipment: ShipmentPlan;
}

export const RANGE_PRESETS: (TempRange & { name: string })[] = [
  { name: 'Chilled', temp_min: 2, temp_max: 8 },
  { name: 'Room', temp_min: 15, temp_max: 25 },
  { name: 'Frozen', temp_min: -25, temp_max: -15 },
  { name: 'Ultra-cold', temp_min: -80, temp_max: -60 },
];
