import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';

export function NumberedStep({ number, text }: { number: number; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.step}>
      <View style={styles.badge}>
        <AppText variant="captionStrong">{number}</AppText>
      </View>
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  badge: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentSubtle,
  },
  text: { flex: 1 },
}));
