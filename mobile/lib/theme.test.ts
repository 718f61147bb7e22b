import { describe, expect, test } from 'vitest';

import { colourChannels, type ColourName, type Scheme } from '@/lib/theme';

const luminance = (name: ColourName, scheme: Scheme) => {
  const [hue = 0, saturation = 0, lightness = 0] = colourChannels(name, scheme)
    .split(' ')
    .map(parseFloat);
  const reach = (saturation / 100) * Math.min(lightness, 100 - lightness);
  const channel = (offset: number) => {
    const turn = (offset + hue / 30) % 12;
    const value = (lightness - reach * Math.max(-1, Math.min(turn - 3, 9 - turn, 1))) / 100;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(0) + 0.7152 * channel(8) + 0.0722 * channel(4);
};

const GROUNDS = [
  'background',
  'card',
  'muted',
  'primary-soft',
  'accent-soft',
  'destructive-soft',
] as const;
const INKS = [
  'foreground',
  'muted-foreground',
  'primary-text',
  'accent-text',
  'destructive-text',
] as const;
const FILLS = ['primary', 'accent', 'destructive'] as const;

describe.each(['light', 'dark'] as const)('in %s mode', (scheme) => {
  test('every ink has a contrast of 4.5 on every ground that it may meet', () => {
    const pairs = [
      ...INKS.flatMap((ink) => GROUNDS.map((ground) => [ink, ground] as const)),
      ...FILLS.map((fill) => [`${fill}-foreground`, fill] as const),
    ];
    const faint = pairs.filter(([ink, ground]) => {
      const ratio = (luminance(ink, scheme) + 0.05) / (luminance(ground, scheme) + 0.05);
      return Math.max(ratio, 1 / ratio) < 4.5;
    });
    expect(faint).toEqual([]);
  });
});
