const dark = {
  accent: '#00D1FF',
  onAccent: '#0A0A0B',
  page: '#0A0A0B',
  card: '#111113',
  raised: '#1A1A1D',
  input: '#1E1E21',
  inset: '#0A0F14',
  border: '#2A2A2E',
  text: '#FFFFFF',
  secondary: '#A0A0A8',
  muted: '#8A8A93',
  good: '#22C55E',
  warning: '#F59E0B',
  danger: '#F87171',
  cold: '#60A5FA',
  neutralFill: '#475569',
  goodFill: '#047857',
  dangerFill: '#DC2626',
  onFill: '#FFFFFF',
  scrim: '#000000A6',
  tintOpacity: 0.15,
  map: { sea: '#0A121C', land: '#1D232C', border: '#46505F' },
};

export type Palette = typeof dark;

const light: Palette = {
  ...dark,
  accent: '#0D6B63',
  onAccent: '#FFFFFF',
  page: '#F8FAFC',
  card: '#FFFFFF',
  raised: '#F1F5F9',
  input: '#F1F5F9',
  inset: '#E2E8F0',
  border: '#CBD5E1',
  text: '#0F172A',
  secondary: '#475569',
  muted: '#566579',
  good: '#166534',
  warning: '#92400E',
  danger: '#B91C1C',
  cold: '#1D4ED8',
  scrim: '#0F172A73',
  tintOpacity: 0.08,
  map: { sea: '#CFE2F0', land: '#F5F6F1', border: '#A9B4C2' },
};

export const PALETTES = { dark, light };
export type Scheme = keyof typeof PALETTES;

/** The colours that carry a meaning. */
export type Tone = 'accent' | 'text' | 'secondary' | 'muted' | 'good' | 'warning' | 'danger' | 'cold';
export type Ink = Tone | 'onAccent' | 'onFill';

export function withOpacity(colour: string, opacity: number): string {
  return (
    colour +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export function tintOf(palette: Palette, tone: Tone): string {
  return withOpacity(palette[tone], palette.tintOpacity);
}

export function glowOf(colour: string): string {
  return `0 0 20px ${withOpacity(colour, 0.35)}`;
}
