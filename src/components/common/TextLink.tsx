import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../styles/metrics';
import type { TextVariant } from '../../styles/typography';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  variant?: TextVariant;
}

export function TextLink({ label, onPress, variant = 'body' }: TextLinkProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <AppText variant={variant} color="textSecondary" isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
  label: { textDecorationLine: 'underline' },
});
