import { serialSchema } from './serial';

const LONGEST_LABEL = 2_000;
const GROUP_SEPARATOR = '\u001d';
const SYMBOLOGY_PREFIX = /^\][A-Za-z]\d/;
const GS1_PREFIX = /^(\](C1|e0|d2|Q3)|\u001d)/;
const SERIAL_PARAMETERS = /[?&#](?:serial|serial_?(?:no|number)|sn|imei|dev_?eui)=([^&#]+)/i;
const LOOSE_PARAMETERS = /[?&#](?:s|id|device|tracker)=([^&#]+)/i;

// GS1 General Specifications, "element strings with predefined length", by an identifier's first two digits.
const FIXED_LENGTHS: [identifier: RegExp, length: number][] = [
  [/^00/, 20],
  [/^0[123]/, 16],
  [/^04/, 18],
  [/^1[1-9]/, 8],
  [/^20/, 4],
  [/^3[1-6]/, 10],
  [/^41/, 16],
];

/** The serial on a scanned or pasted label: bare, inside a URL, or as GS1 application identifier 21. */
export function serialFromLabel(label: string): string | null {
  if (label.length > LONGEST_LABEL) return null;
  const text = label.trim().replace(SYMBOLOGY_PREFIX, '');
  if (/^https?:\/\//i.test(text)) return asSerial(fromUrl(text));
  if (/^\(\d{2,4}\)/.test(text)) return asSerial(/\(21\)([^(]+)/.exec(text)?.[1]);
  // Scanners often drop the mark that says "GS1". A short run of digits may be an IMEI, so it is taken as it is.
  const isGs1 = GS1_PREFIX.test(label.trim()) || text.includes(GROUP_SEPARATOR) || /^01\d{14}.{5}/.test(text);
  return asSerial(isGs1 ? fromElementString(text) : text);
}

function asSerial(text: string | undefined): string | null {
  return serialSchema.safeParse(text).data ?? null;
}

function fromUrl(url: string): string | undefined {
  const path = url.replace(/^https?:\/\/[^/?#]*/i, '');
  const digitalLink = /\/01\/\d{8,14}\/(?:[^/]+\/[^/]+\/)*?21\/([^/?#]+)/.exec(path);
  if (/\/01\/\d{8,14}\b/.test(path)) return digitalLink?.[1];
  const lastSegment = /([^/#]+)\/?$/.exec(path.replace(/\?.*/, ''));
  const places = [SERIAL_PARAMETERS.exec(path), LOOSE_PARAMETERS.exec(path), lastSegment];
  // A page name such as "tracking" has the length of a serial, but no digit.
  return places.map((match) => match?.[1]).find((text) => asSerial(text) && /\d/.test(text ?? ''));
}

function fromElementString(text: string): string | undefined {
  for (let rest of text.split(GROUP_SEPARATOR)) {
    while (rest) {
      if (rest.startsWith('21')) return rest.slice(2);
      rest = rest.slice(FIXED_LENGTHS.find(([identifier]) => identifier.test(rest))?.[1] ?? Infinity);
    }
  }
  return undefined;
}
