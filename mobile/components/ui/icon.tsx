import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { usePalette } from '@/hooks/use-palette';
import type { ColourName } from '@/lib/theme';

export type { LucideIcon };

interface IconProps {
  /** From `lucide-react-native/icons/<name>`: the package's index would add every icon. */
  as: LucideIcon;
  size?: number;
  tone?: ColourName;
  /** A literal colour, for an icon on a table-state fill. */
  color?: string;
}

export const Icon = ({
  as: Glyph,
  size = 20,
  tone = 'foreground',
  color,
}: IconProps): ReactElement => {
  const palette = usePalette();
  return <Glyph aria-hidden size={size} color={color ?? palette[tone]} style={{ flexShrink: 0 }} />;
};
