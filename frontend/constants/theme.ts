/** The shades that the app's parts are made of. Tailwind's classes are built from these too. */
export const palette = {
  white: '#ffffff',
  gray: {
    50: '#f9fafb',
    100: '#f3f4f6',
    200: '#e5e7eb',
    300: '#d1d5db',
    400: '#9ca3af',
    500: '#6b7280',
    600: '#4b5563',
    800: '#1f2937',
  },
  blue: { 100: '#dbeafe', 600: '#2563eb', 700: '#1d4ed8' },
  orange: { 100: '#ffedd5', 700: '#c2410c' },
  indigo: { 100: '#e0e7ff', 600: '#4f46e5', 700: '#4338ca' },
  emerald: { 100: '#d1fae5', 700: '#047857' },
  violet: { 100: '#ede9fe', 600: '#7c3aed', 700: '#6d28d9' },
  amber: { 100: '#fef3c7', 700: '#b45309' },
  red: { 100: '#fee2e2', 600: '#dc2626', 700: '#b91c1c' },
};

const { amber, blue, emerald, gray, indigo, orange, red, violet } = palette;

/** White text reads on `strong`, and `ink` reads on white and on `soft`. */
export const tones = {
  blue: { strong: blue[600], soft: blue[100], ink: blue[700] },
  orange: { strong: orange[700], soft: orange[100], ink: orange[700] },
  indigo: { strong: indigo[600], soft: indigo[100], ink: indigo[700] },
  emerald: { strong: emerald[700], soft: emerald[100], ink: emerald[700] },
  violet: { strong: violet[600], soft: violet[100], ink: violet[700] },
  gray: { strong: gray[500], soft: gray[100], ink: gray[600] },
  amber: { strong: amber[700], soft: amber[100], ink: amber[700] },
  red: { strong: red[600], soft: red[100], ink: red[700] },
};

export type Tone = keyof typeof tones;

/** The colours of text and icons. */
export const inks = {
  ...(Object.fromEntries(Object.entries(tones).map(([tone, { ink }]) => [tone, ink])) as Record<
    Tone,
    string
  >),
  plain: gray[800],
  // One shade darker than gray-500, which is too light on tinted rows.
  muted: gray[600],
  faint: gray[400],
  white: palette.white,
};

export type InkTone = keyof typeof inks;

export function inkOf(tone: InkTone = 'plain'): string {
  return inks[tone];
}

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export type Weight = keyof typeof fonts;

export const textVariants = {
  title: { fontSize: 28, lineHeight: 34, weight: 'bold' },
  heading: { fontSize: 20, lineHeight: 26, weight: 'bold' },
  row: { fontSize: 16, lineHeight: 22, weight: 'semibold' },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  small: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular' },
} as const;

export type TextVariant = keyof typeof textVariants;

/** From this width on, the side rail and the two-pane layouts are used. */
export const WIDE_FROM = 900;

export const MAX_FONT_SCALE = 1.8;
