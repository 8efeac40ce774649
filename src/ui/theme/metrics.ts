import type { TextStyle, ViewStyle } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32, huge: 48 } as const;
export const RADIUS = { badge: 8, control: 12, row: 14, card: 16, dialog: 20, sheet: 24, round: 999 } as const;
export const CONTROL_HEIGHT = 48;
export const TOUCH_TARGET = 44;

/** Keeps content readable in a wide window. */
export const COLUMN = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const satisfies ViewStyle;

export const NARROW_COLUMN = { ...COLUMN, maxWidth: 440 } as const;

// SVG text does not inherit the system font when it is captured as an image.
export const WEB_FONT = '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

export const TYPE = {
  display: { fontSize: 36, fontWeight: '700', letterSpacing: -0.8 },
  title: { fontSize: 28, fontWeight: '700', letterSpacing: -0.5 },
  figure: { fontSize: 22, fontWeight: '800', letterSpacing: -0.3 },
  heading: { fontSize: 22, fontWeight: '600', letterSpacing: -0.3 },
  subheading: { fontSize: 18, fontWeight: '600' },
  strong: { fontSize: 15, fontWeight: '600', lineHeight: 20 },
  body: { fontSize: 15, lineHeight: 22 },
  row: { fontSize: 14, fontWeight: '600', lineHeight: 19 },
  lead: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 13, fontWeight: '600', lineHeight: 18 },
  small: { fontSize: 13, lineHeight: 18 },
  note: { fontSize: 12, lineHeight: 16 },
  section: { fontSize: 12, fontWeight: '700', letterSpacing: 1, textTransform: 'uppercase' },
  badge: { fontSize: 11, fontWeight: '600' },
  caption: { fontSize: 11, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;
