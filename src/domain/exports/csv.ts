import { timeFormat } from 'd3-time-format';
import Papa from 'papaparse';
import type { Report } from '../reports/report';
import { sideOfRange } from '../shipments/range';
import { timeZoneName } from '../units/clock';
import { fromCelsius, roundTo } from '../units/temperature';

// Without it Excel reads UTF-8 as the system's own code page.
const BYTE_ORDER_MARK = '\uFEFF';
const spreadsheetTime = timeFormat('%Y-%m-%d %H:%M:%S');

/** Every reading of a trip, unrounded. */
export function readingsCsv({ trip, readings }: Pick<Report, 'trip' | 'readings'>): string {
  // In one cell with the name, a serial of digits stays text, and a name such as "1-2" does not become a date.
  const shipment = `${trip.shipment.name} (${trip.tracker_id})`;
  const fields = [
    'recorded_at',
    `local_time (${timeZoneName()})`,
    'temp_c',
    'temp_f',
    'range',
    'lat',
    'lng',
    'light_open',
    'battery_pct',
    'shipment',
  ];
  const data = readings.map(({ recorded_at, temp_c, lat, lng, light_open, battery_pct }) => {
    const time = new Date(recorded_at);
    const temperature =
      temp_c === null
        ? [null, null, null]
        : [temp_c, roundTo(fromCelsius(temp_c, 'F'), 4), sideOfRange(temp_c, trip.shipment)];
    return [time.toISOString(), spreadsheetTime(time), ...temperature, lat, lng, light_open, battery_pct, shipment];
  });
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: true });
}
