import * as z from 'zod/mini';

export const SERIAL_RULE = 'A serial has 8 to 20 letters and digits';

// Spaces, dashes, colons and invisible marks are how serials are printed or pasted, never part of one.
const DECORATION = /[\s:\-\u00AD\u200B-\u200F\u2010-\u2015\u2060\u2212]/g;

export function normaliseSerial(typed: string): string {
  return typed.normalize('NFKC').replace(DECORATION, '').toUpperCase();
}

/** Takes a serial as people type it and gives the tracker's id. */
export const serialSchema = z
  .string(SERIAL_RULE)
  .check(z.overwrite(normaliseSerial), z.regex(/^[A-Z0-9]{8,20}$/, SERIAL_RULE));
