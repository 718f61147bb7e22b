import { useColorScheme } from 'react-native';

import { PALETTES, type Palette } from '@/lib/theme';

export const usePalette = (): Palette => PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
