export type TempUnit = 'C' | 'F';

const MINUS_SIGN = '−';

/** Halves round away from zero, as they do on paper, whatever the binary form of the value. */
export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  const magnitude = Math.round(Number((Math.abs(value) * scale).toPrecision(13))) / scale;
  return value < 0 && magnitude !== 0 ? -magnitude : magnitude;
}

export function fromCelsius(celsius: number, unit: TempUnit): number {
  return unit === 'F' ? (celsius * 9) / 5 + 32 : celsius;
}

/** Rounded so that a limit of 35.6 °F is exactly 2 °C. */
export function toCelsius(value: number, unit: TempUnit): number {
  return roundTo(unit === 'F' ? ((value - 32) * 5) / 9 : value, 2);
}

/** "−19.9": one decimal, and never "−0.0". */
export function formatDegrees(celsius: number, unit: TempUnit): string {
  return roundTo(fromCelsius(celsius, unit), 1).toFixed(1).replace('-', MINUS_SIGN);
}

/** "−19.9 °C" */
export function formatTemperature(celsius: number, unit: TempUnit): string {
  return `${formatDegrees(celsius, unit)} °${unit}`;
}

/** "2.0 to 8.0 °C" */
export function formatRange(range: { temp_min: number; temp_max: number }, unit: TempUnit): string {
  return `${formatDegrees(range.temp_min, unit)} to ${formatTemperature(range.temp_max, unit)}`;
}
