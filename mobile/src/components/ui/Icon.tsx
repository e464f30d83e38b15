import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type ColorName, ICON_SIZE, useColors } from '../../theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function Icon({
  icon: Glyph,
  color = 'ink',
  size = ICON_SIZE,
}: IconProps): ReactElement {
  return <Glyph color={useColors()[color]} size={size} aria-hidden />;
}
