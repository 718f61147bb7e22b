import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { PALETTES, TABLE_STATE_COLOURS } from '@/lib/theme';

const { primary: FELT, accent: BRASS, card: IVORY, foreground: EBONY } = PALETTES.light;
const { in_play: RED, paused: YELLOW, reserved: BLUE } = TABLE_STATE_COLOURS;
const WALNUT = '#5A3A22';

const POCKETS = [18, 172].flatMap((y) => [18, 170, 322].map((x) => ({ x, y })));

const REDS = [0, 1, 2, 3, 4].flatMap((row) =>
  Array.from({ length: row + 1 }, (_, place) => ({
    x: 248 + row * 9.6,
    y: 95 + (place - row / 2) * 11,
    fill: RED.fill,
  })),
);

const BALLS = [
  ...REDS,
  { x: 64, y: 106, fill: IVORY },
  { x: 82, y: 69, fill: '#4DB57B' },
  { x: 82, y: 95, fill: '#9A6233' },
  { x: 82, y: 121, fill: YELLOW.fill },
  { x: 170, y: 95, fill: BLUE.fill },
  { x: 236, y: 95, fill: '#EDA1AE' },
  { x: 304, y: 95, fill: EBONY },
];

/** A snooker table, set for the break. */
export const TablePicture = (): ReactElement => (
  <Svg aria-hidden width="100%" height="100%" viewBox="0 0 340 190">
    <Rect width={340} height={190} rx={20} fill={WALNUT} />
    <Rect x={15} y={15} width={310} height={160} rx={4} fill={FELT} />
    <Path d="M82 15v160M82 69a26 26 0 0 0 0 52" stroke={IVORY} opacity={0.4} fill="none" />
    {POCKETS.map(({ x, y }) => (
      <Circle key={`${x} ${y}`} cx={x} cy={y} r={9} fill={EBONY} stroke={BRASS} strokeWidth={2.5} />
    ))}
    {BALLS.map(({ x, y, fill }) => (
      <G key={`${x} ${y}`}>
        <Circle cx={x} cy={y} r={5.3} fill={fill} />
        <Circle cx={x - 1.6} cy={y - 1.8} r={1.3} fill={IVORY} opacity={0.6} />
      </G>
    ))}
  </Svg>
);
