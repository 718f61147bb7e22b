/** Every colour in the app, as HSL channels: `[light, dark]`. Tailwind's names come from these keys. */
const TOKENS = {
  background: ['42 45% 93%', '30 22% 8%'],
  card: ['42 40% 97%', '30 20% 11%'],
  foreground: ['30 20% 11%', '42 40% 92%'],
  primary: ['165 48% 24%', '165 42% 42%'],
  'primary-foreground': ['42 40% 97%', '30 22% 6%'],
  'primary-text': ['165 48% 24%', '165 45% 58%'],
  'primary-soft': ['150 24% 86%', '165 30% 14%'],
  accent: ['38 62% 55%', '38 65% 60%'],
  'accent-foreground': ['30 20% 11%', '30 22% 8%'],
  'accent-text': ['34 75% 27%', '38 70% 68%'],
  'accent-soft': ['40 70% 85%', '36 38% 16%'],
  muted: ['40 20% 88%', '30 15% 18%'],
  'muted-foreground': ['30 10% 36%', '40 15% 65%'],
  border: ['40 20% 82%', '30 15% 20%'],
  input: ['35 12% 52%', '32 10% 42%'],
  destructive: ['0 48% 47%', '0 55% 50%'],
  'destructive-foreground': ['0 0% 100%', '0 0% 100%'],
  'destructive-text': ['0 52% 40%', '0 75% 75%'],
  'destructive-soft': ['6 55% 91%', '0 32% 17%'],
} as const;

export type ColourName = keyof typeof TOKENS;
export type Palette = Record<ColourName, string>;
export type Scheme = 'light' | 'dark';

/** The same in both schemes, so that staff learn each state once. */
export const TABLE_STATE_COLOURS = {
  free: { fill: '#23724A', text: '#FFFFFF' },
  in_play: { fill: '#B13E3E', text: '#FFFFFF' },
  paused: { fill: '#E0A93F', text: '#221C16' },
  reserved: { fill: '#2E5CB2', text: '#FFFFFF' },
  out_of_service: { fill: '#6B6761', text: '#FFFFFF' },
} as const;

export const GUTTER_PX = 16;
export const GAP_PX = 12;

export const COLOUR_NAMES = Object.keys(TOKENS) as ColourName[];

export const colourChannels = (name: ColourName, scheme: Scheme): string =>
  TOKENS[name][scheme === 'light' ? 0 : 1];

const paletteOf = (scheme: Scheme): Palette =>
  Object.fromEntries(
    COLOUR_NAMES.map((name) => [name, `hsl(${colourChannels(name, scheme).replace(/ /g, ', ')})`]),
  ) as Palette;

/** For what takes a colour rather than a class: icons, navigation, sheets and charts. */
export const PALETTES: Record<Scheme, Palette> = {
  light: paletteOf('light'),
  dark: paletteOf('dark'),
};
