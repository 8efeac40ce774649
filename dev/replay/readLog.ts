import { parse } from 'papaparse';
import { parseTime } from '../../functions/src/ingest/parseReading';
import type { Reading } from '../../src/domain/readings/reading';
import { parseDecimal } from '../../src/domain/units/numbers';

export type LogRow = Pick<Reading, 'recorded_at' | 'temp_c' | 'lat' | 'lng'>;

const NO_VALUE = /^(|-|na|n\/a|#n\/a|nan|null)$/i;

/** Reads `recorded_at,temp_c,lat,lng` in any column order. A value that is unclear stops it, naming the line. */
export function readLog(text: string): LogRow[] {
  const lines = text.split(/\r\n|\r|\n/);
  const headerAt = lines.findIndex((line) => /recorded[_ ]at/i.test(line));
  const headerLine = lines[headerAt];
  if (headerLine === undefined)
    throw new Error('The file needs a header row with recorded_at,temp_c,lat,lng, saved as UTF-8');

  const { delimiter } = parse(headerLine).meta;
  const [header = [], ...rows] = parse<string[]>(lines.slice(headerAt).join('\n'), { delimiter }).data;
  const columns = header.map((name) => name.trim().toLowerCase().replace(' ', '_'));
  if (!columns.includes('temp_c')) throw new Error(`Line ${headerAt + 1}: the header has no temp_c column`);
  if (columns.includes('lat') !== columns.includes('lng'))
    throw new Error(`Line ${headerAt + 1}: the header needs both lat and lng, or neither`);

  return rows.flatMap((cells, index) => {
    if (cells.every((cell) => cell.trim() === '')) return [];
    const fail = (reason: string): never => {
      throw new Error(`Line ${headerAt + index + 2}: ${reason}`);
    };
    if (cells.slice(columns.length).some((cell) => cell.trim())) fail('there are more values than columns');
    const cell = (column: string): string => cells[columns.indexOf(column)]?.trim() ?? '';
    const number = (column: string): number | null =>
      NO_VALUE.test(cell(column))
        ? null
        : (parseDecimal(cell(column)) ?? fail(`${column} "${cell(column)}" is not a number`));
    const time = cell('recorded_at');
    // A spreadsheet's day number, such as 44873.2, would otherwise pass for seconds in 1970.
    const recorded_at =
      (/^\d{5}([.,]\d*)?$/.test(time) ? null : parseTime(time)) ??
      fail(`recorded_at "${time}" is not a time like 2027-01-07T10:00:00Z`);
    return { recorded_at, temp_c: number('temp_c'), lat: number('lat'), lng: number('lng') };
  });
}
