import * as z from 'zod/mini';

/** A name or label: pasted line breaks, tabs and runs of spaces become single spaces. */
export function lineOfText(maxLength: number, whenMissing: string): z.ZodMiniString<string> {
  return z.string(whenMissing).check(
    z.overwrite((text) =>
      text
        .normalize('NFC')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim(),
    ),
    z.minLength(1, whenMissing),
    z.maxLength(maxLength, `Use at most ${maxLength} characters`),
  );
}
