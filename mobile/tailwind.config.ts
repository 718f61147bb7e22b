import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { COLOUR_NAMES, colourChannels, TABLE_STATE_COLOURS, type Scheme } from './lib/theme';

const colour = (name: string): string => `hsl(var(--${name}) / <alpha-value>)`;

const variables = (scheme: Scheme): Record<string, string> =>
  Object.fromEntries(COLOUR_NAMES.map((name) => [`--${name}`, colourChannels(name, scheme)]));

const stateColours = Object.entries(TABLE_STATE_COLOURS).map(([state, { fill, text }]) => [
  state.replace(/_/g, '-'),
  { DEFAULT: fill, foreground: text },
]);

export default {
  content: ['./app.tsx', './{components,navigation,screens,printing}/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- its types declare no module
  presets: [require('nativewind/preset')],
  // The variables below follow the system, so nothing needs a `dark:` class.
  darkMode: 'class',
  theme: {
    extend: {
      colors: {
        ...Object.fromEntries(COLOUR_NAMES.map((name) => [name, colour(name)])),
        state: Object.fromEntries(stateColours),
      },
      // The fills are too faint to read, so text of the same name takes a stronger shade.
      textColor: {
        primary: colour('primary-text'),
        accent: colour('accent-text'),
        destructive: colour('destructive-text'),
      },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variables('light'),
        '@media (prefers-color-scheme: dark)': { ':root': variables('dark') },
      }),
    ),
  ],
} satisfies Config;
