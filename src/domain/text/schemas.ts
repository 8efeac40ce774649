import * as z from 'zod/mini';

// Cutting text to a length can leave half of an emoji, which Firestore cannot store.
const HALF_A_CHARACTER = /\p{Cs}/gu;

function atMost(maxLength: number): z.core.$ZodCheck<string> {
  return z.maxLength(maxLength, `Use at most ${maxLength} characters`);
}

export function paragraph(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(
    z.overwrite((text) => text.replace(HALF_A_CHARACTER, '').trim()),
    atMost(maxLength),
  );
}

/** A name or label: pasted line breaks, tabs and runs of spaces become single spaces. */
export function lineOfText(maxLength: number, whenMissing: string): z.ZodMiniString<string> {
  const tidy = (text: string): string => text.replace(HALF_A_CHARACTER, '').replace(/[\s\p{Cc}]+/gu, ' ');
  return z
    .string(whenMissing)
    .check(z.normalize(), z.overwrite(tidy), z.trim(), z.minLength(1, whenMissing), atMost(maxLength));
}
