import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';

import type { ColorToken } from '../../styles/colors';
import { useColors } from '../../styles/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  isFilled?: boolean;
}

/** Memoized, because each glyph renders a tree of SVG components. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'textPrimary',
  isFilled,
}: IconProps): ReactElement {
  const colorValue = useColors()[color];
  return (
    <Glyph
      size={size}
      color={colorValue}
      fill={isFilled ? colorValue : 'none'}
      strokeWidth={1.8}
      style={{ flexShrink: 0 }}
    />
  );
});
