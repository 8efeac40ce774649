import { greatest, least } from 'd3-array';
import { traceRoute, type RouteStretch } from '../geography/route';
import { findExcursions } from '../reports/excursions';
import { DATA_GAP } from '../reports/figures';
import type { TempRange } from '../shipments/range';
import type { TempSample } from '../trackers/tracker';
import type { Millis } from '../units/time';
import type { Reading } from './reading';

/** Temperatures in time order, with no gap in the data between them. */
export type Line = TempSample[];

/** What a trip's graph and map draw. */
export interface Trace {
  readings: number;
  lines: Line[];
  route: RouteStretch[];
}

export function traceOf(readings: readonly Reading[], range: TempRange): Trace {
  const samples: TempSample[] = [];
  for (const { recorded_at, temp_c } of readings) if (temp_c !== null) samples.push([recorded_at, temp_c]);
  return {
    readings: readings.length,
    lines: unbrokenLines(samples),
    route: traceRoute(readings, findExcursions(readings, range)),
  };
}

export function unbrokenLines(samples: readonly TempSample[]): Line[] {
  const lines: Line[] = [];
  samples.forEach((sample, index) => {
    if (sample[0] - (samples[index - 1]?.[0] ?? -Infinity) > DATA_GAP) lines.push([]);
    lines.at(-1)?.push(sample);
  });
  return lines;
}

/** Keeps each line's ends, and the lowest and highest temperature of each column, so that no peak is lost. */
export function thinLines(lines: readonly Line[], columns: number): Line[] {
  const start = lines[0]?.[0]?.[0] ?? 0;
  const columnSpan = ((lines.at(-1)?.at(-1)?.[0] ?? 0) - start) / columns || 1;
  return lines.map((line) => {
    const byColumn: Line[] = [];
    for (const sample of line) (byColumn[Math.floor((sample[0] - start) / columnSpan)] ??= []).push(sample);
    const peaks = byColumn.flatMap((column) => [least(column, celsiusOf), greatest(column, celsiusOf)]);
    return [...new Set([line[0], ...peaks, line.at(-1)])]
      .filter((sample) => sample !== undefined)
      .sort(([a], [b]) => a - b);
  });
}

export function linesSince(lines: readonly Line[], from: Millis): Line[] {
  return lines.map((line) => line.filter(([at]) => at >= from)).filter((line) => line.length > 0);
}

function celsiusOf(sample: TempSample): number {
  return sample[1];
}
