export interface TempRange {
  temp_min: number;
  temp_max: number;
}

export type RangeSide = 'above' | 'below' | 'within';

/** A value equal to a limit is in range. */
export function sideOfRange(celsius: number, range: TempRange): RangeSide {
  if (celsius > range.temp_max) return 'above';
  return celsius < range.temp_min ? 'below' : 'within';
}
