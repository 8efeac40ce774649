import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { describeAlert } from '../../src/domain/alerts/wording';
import { parseCoordinates } from '../../src/domain/geography/coordinates';
import { searchCountries } from '../../src/domain/geography/countries';
import { checkDraft, draftOf } from '../../src/domain/shipments/draft';
import { parseCount, parseDecimal } from '../../src/domain/units/numbers';
import { formatTemperature } from '../../src/domain/units/temperature';
import { memoryTracker, plan, reading } from '../support/memoryTracker';

const check = (fields, unit = 'C') =>
  checkDraft({ ...draftOf(plan(), unit), serial: 'ABC12345', started_at: null, ...fields }, unit);

describe('the shipment form', () => {
  test.each([
    ['temp_min', '2,5', 2.5],
    ['temp_min', ' 2.5 ', 2.5],
    ['temp_min', '−2', -2],
    ['temp_min', '– 25', -25],
    ['temp_min', '+2 °C', 2],
    ['temp_min', '２℃', 2],
    ['temp_min', '35.6f', 2],
    ['geofence_m', '1,000', 1000],
    ['geofence_m', '1 000', 1000],
    ['geofence_m', '1\u202f000 m', 1000],
    ['geofence_m', '1.000', 1000],
    ['geofence_m', '1,5 km', 1500],
    ['geofence_m', '', 1000],
    ['allowance_min', '2 hours', 120],
    ['allowance_min', ' ', null],
    ['alert_delay_min', '30 mins', 30],
    ['name', ' Flu\n vaccines\t', 'Flu vaccines'],
  ])('reads %s "%s" as %s', (field, typed, value) => {
    expect(check({ [field]: typed }).checked.shipment[field]).toBe(value);
  });

  test.each([
    ['temp_min', '2.5.1', 'Enter a number'],
    ['temp_min', '', 'Enter a number'],
    ['temp_min', '2-8', 'Enter a number'],
    ['temp_min', '8', 'The minimum must be lower than the maximum'],
    ['temp_min', '-80.1', 'between −80 and 80'],
    ['temp_max', '81', 'between −80 and 80'],
    ['geofence_m', '99', 'from 100 to 50,000'],
    ['geofence_m', '50,001', 'from 100 to 50,000'],
    ['geofence_m', '1 mile', 'Enter a number'],
    ['alert_delay_min', '30 s', 'Enter a number'],
    ['alert_delay_min', '1.5', 'whole number'],
    ['name', '  ', 'Enter a name'],
    ['name', 'x'.repeat(81), 'at most 80'],
    ['serial', 'ABC1234', '8 to 20'],
    ['origin', null, 'Choose an origin'],
    ['destination', null, 'Choose a destination'],
    ['started_at', NaN, 'whole date'],
  ])('refuses %s "%s"', (field, typed, message) => {
    expect(check({ [field]: typed })).toEqual({ checked: null, errors: { [field]: expect.stringContaining(message) } });
  });

  test('finds ABC12345 from " abc-12345 "', () => {
    expect(check({ serial: ' abc-12345 ' }).checked.serial).toBe('ABC12345');
  });

  test('drops a chosen destination when none is required', () => {
    expect(check({ no_destination: true, dest_country: 'DE' }).checked.shipment).toMatchObject({
      dest_lat: null,
      dest_label: null,
      dest_country: null,
    });
  });

  test('a minimum of 35.6 °F lets 2.0 °C pass, and shows as 35.6 again', async () => {
    const { shipment } = check({ temp_min: '35.6' }, 'F').checked;
    const load = await memoryTracker(shipment);
    await load.post([reading(1, 2)]);
    expect([load.types(), draftOf(shipment, 'F').temp_min]).toEqual([[], '35.6']);
  });

  test('saving untouched limits changes nothing, in either unit', () => {
    fc.assert(
      fc.property(fc.integer({ min: -8000, max: 799 }), fc.constantFrom('C', 'F'), (hundredths, unit) => {
        const stored = plan({ temp_min: hundredths / 100 });
        expect(check(draftOf(stored, unit), unit).checked.shipment).toEqual(stored);
      }),
      { numRuns: 500 },
    );
  });
});

test('the number parsers give a finite number or nothing, for any text', () => {
  const numberLike = fc.string({ unit: fc.constantFrom(...'0123456789.,-−+e \u00a0') });
  fc.assert(
    fc.property(fc.oneof(numberLike, fc.string({ unit: 'binary' })), (text) => {
      for (const value of [parseDecimal(text), parseCount(text)])
        expect(value === null || (Number.isFinite(value) && /\p{N}/u.test(text))).toBe(true);
      expect(Math.abs(parseCoordinates(text)?.lat ?? 0)).toBeLessThanOrEqual(90);
    }),
    { numRuns: 2_000 },
  );
});

test.each([
  ['51.92, 4.48', 51.92, 4.48],
  ['(51.92,4.48)', 51.92, 4.48],
  ['51,92; 4,48', 51.92, 4.48],
  ['51,92 4,48', 51.92, 4.48],
  ['−33.87\t151.21', -33.87, 151.21],
  ['33.87° S, 70.5° W', -33.87, -70.5],
  ['N 51.92 W 4.48', 51.92, -4.48],
  ['51°55\'12"N 4°28\'48"E', 51.92, 4.48],
  ['51°55′12″N, 4°28′48″W', 51.92, -4.48],
])('coordinates %s', (typed, lat, lng) => {
  expect(parseCoordinates(typed)).toEqual({ lat: expect.closeTo(lat, 6), lng: expect.closeTo(lng, 6) });
});

test.each(['51,92,4,48', '91, 4', '51, 181', '51.92', 'Rotterdam'])('%s is no position', (typed) => {
  expect(parseCoordinates(typed)).toBeNull();
});

test.each([
  ['uk', 'GB'],
  ['cote d', 'CI'],
  [' NETHER', 'NL'],
  ['usa', 'US'],
])('the country "%s" is %s', (typed, code) => {
  expect(searchCountries(typed)[0].code).toBe(code);
});

test.each([
  [-0.04, 'C', '0.0 °C'],
  [-19.88, 'C', '−19.9 °C'],
  [8.05, 'C', '8.1 °C'],
  [9.5, 'F', '49.1 °F'],
  [-17.8, 'F', '0.0 °F'],
])('%s °C in °%s shows as %s', (celsius, unit, shown) => {
  expect(formatTemperature(celsius, unit)).toBe(shown);
});

test('8.04 °C alerts, and reads as above the limit though it shows 8.0', async () => {
  const load = await memoryTracker();
  await load.post([reading(1, 8.04)]);
  expect(describeAlert({ ...plan(), ...load.findings[0] }, 'C')).toBe('8.0 °C, just above the 8.0 °C limit');
});
