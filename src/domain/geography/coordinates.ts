import { plainDigits } from '../units/numbers';
import type { Position } from './position';

function patternFor(number: string, separator: string): RegExp {
  const angle = (sides: string): string =>
    `(?:([${sides}])\\s*)?([+-]?)(${number})\\s*(?:°\\s*(?:(${number})\\s*'\\s*(?:(${number})\\s*"\\s*)?)?)?([${sides}]?)`;
  return new RegExp(`^${angle('NS')}(?:${separator})${angle('EW')}$`);
}

// Decimal commas are taken only where a space or semicolon parts the two numbers, and both have one.
const FORMS = [patternFor('\\d+(?:\\.\\d+)?', '\\s*[,;/]\\s*|\\s+'), patternFor('\\d+,\\d+', '\\s*[;/]\\s*|,?\\s+')];

/** Latitude and longitude as people type or paste them: "51.92, 4.48", "51,92; 4,48" or 51°55'12"N 4°28'48"E. */
export function parseCoordinates(typed: string): Position | null {
  if (typed.length > 100) return null;
  const marked = typed
    .replace(/[º˚]/g, '°')
    .replace(/[″”]|''/g, '"')
    .replace(/[′’]/g, "'");
  const text = plainDigits(marked)
    .toUpperCase()
    .replace(/^\((.*)\)$/, '$1')
    .replace(/\s+/g, ' ')
    .trim();
  const match = FORMS.map((form) => form.exec(text)).find(Boolean);
  if (!match) return null;
  const lat = degreesOf(match.slice(1, 7));
  const lng = degreesOf(match.slice(7, 13));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

function degreesOf([sideBefore, sign, ...rest]: (string | undefined)[]): number {
  const [degrees = 0, minutes = 0, seconds = 0] = rest.slice(0, 3).map((part) => Number(part?.replace(',', '.') ?? 0));
  if (minutes >= 60 || seconds >= 60) return NaN;
  const size = degrees + minutes / 60 + seconds / 3_600;
  return /[-SW]/.test([sideBefore, sign, rest[3]].join('')) ? -size : size;
}
