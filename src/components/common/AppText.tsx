import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorToken } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import { TEXT_STYLES, type TextVariant } from '../../styles/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
}

const LARGE_VARIANTS: TextVariant[] = ['temperature', 'title', 'subtitle'];

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.4 : 2}
      style={[TEXT_STYLES[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
