import { serialFromLabel } from '../trackers/label';
import { SERIAL_RULE } from '../trackers/serial';

export const MAX_SERIALS_AT_ONCE = 1_000;
export const MAX_PASTED_CHARACTERS = 100_000;

export type Registration = 'registered' | 'already_yours' | 'taken';

export interface SerialList {
  serials: string[];
  repeats: number;
  problems: { text: string; reason: string }[];
}

const ROUNDED_BY_SPREADSHEET = /\b\d[.,]\d+E\+?\d+\b/gi;
const ROUNDED_REASON = 'A spreadsheet has rounded this number. Format the column as text and copy it again';
const WORD_REASON = 'This looks like a word. If it is a serial, type it in capitals';
const SPACING_REASON = 'The spaces leave it unclear what the serial is. Put each serial on a line of its own';
const DATE = /^(\d{4}-\d\d-\d\d|\d\d?-(\d\d|[a-z]{3})-\d{4})(T|\s|$)/i;
// Hexadecimal in even groups, as device EUIs are printed, or a short prefix before a number.
const GROUPED = /^(([\dA-F]{2}\s){7}[\dA-F]{2}|([\dA-F]{4}\s){3}[\dA-F]{4}|[A-Z]{1,3}\s\d+)$/i;
const LIST_MARK = /^\s*(?:[>*•·]+|\d{1,4}[.)](?=\s))\s*/;
const SEPARATOR = /[\r\n\t,;|，、；"“”‘’'<>[\]=]+/;

/** Serials as people copy them out of a spreadsheet or a mail. Whatever is not taken is listed with its reason. */
export function parseSerialList(pasted: string): SerialList {
  const problems = (pasted.match(ROUNDED_BY_SPREADSHEET) ?? []).map((text) => ({ text, reason: ROUNDED_REASON }));
  const cells = pasted.replace(ROUNDED_BY_SPREADSHEET, '').split(SEPARATOR);
  const found: string[] = [];
  for (const text of cells.flatMap(candidatesIn)) {
    const serial = serialFromLabel(text);
    const reason = serial ? doubtAbout(text) : SERIAL_RULE;
    if (reason) problems.push({ text, reason });
    else if (serial) found.push(serial);
  }
  const serials = [...new Set(found)];
  return { serials, repeats: found.length - serials.length, problems };
}

/** Spaces and slashes part serials where a piece is one by itself, and otherwise group one, as in "70 B3 D5 7E". */
function candidatesIn(cell: string): string[] {
  const text = cell.replace(LIST_MARK, '').trim().replace(/\.$/, '');
  const pieces = text
    .split(/\s+/)
    .flatMap((word) => (word.includes('://') ? word : word.replace(/\.$/, '').split('/')));
  const parted = pieces.some((piece) => /\d/.test(piece) && serialFromLabel(piece));
  return (parted && !text.includes('(21)') ? pieces : [text]).filter((piece) => /[\p{L}\d]/u.test(piece));
}

function doubtAbout(text: string): string | null {
  if (!/\d/.test(text)) return /[a-z\s]/.test(text) ? WORD_REASON : null;
  if (DATE.test(text)) return 'This looks like a date';
  return /\s/.test(text) && !GROUPED.test(text) && !text.includes('(21)') ? SPACING_REASON : null;
}
