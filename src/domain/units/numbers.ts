const DASHES = /[\u2010-\u2015\u2212]/g;
const INVISIBLE = /[\u200B-\u200F\u2060\uFEFF]/g;

/** Full-width digits, typographic minus signs and no-break spaces as their plain forms. */
export function plainDigits(typed: string): string {
  return typed.normalize('NFKC').replace(INVISIBLE, '').replace(DASHES, '-').trim();
}

/** For values too small to have thousands, so a comma is the decimal mark. Null when it is not one number. */
export function parseDecimal(typed: string): number | null {
  const text = plainDigits(typed)
    .replace(/^([+-]) +/, '$1')
    .replace(',', '.');
  return /^[+-]?(\d{1,20}\.?|\d{0,20}\.\d{1,30})(e[+-]?\d{1,2})?$/i.test(text) ? Number(text) + 0 : null;
}

/** For counts, so a comma, point, apostrophe or space before three digits groups thousands. */
export function parseCount(typed: string): number | null {
  const text = plainDigits(typed);
  const grouped = /^[1-9]\d{0,2}([,.'’ ])\d{3}(\1\d{3}){0,3}$/.test(text);
  return grouped ? Number(text.replace(/\D/g, '')) : parseDecimal(text);
}

/** "11,484.5" */
export function formatNumber(value: number, maximumFractionDigits = 0): string {
  return value.toLocaleString('en', { maximumFractionDigits });
}

/** "1 alert", "2,400 alerts" */
export function countOf(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
