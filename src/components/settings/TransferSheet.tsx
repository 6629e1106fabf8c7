import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';

interface TransferSheetProps {
  title: string;
  /** From 0 to 1. */
  progress: number;
  onCancel: () => void;
}

export function TransferSheet({ title, progress, onCancel }: TransferSheetProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      <View style={styles.caption}>
        <AppText color="textSecondary" style={styles.message}>
          Keep Togs open until this finishes.
        </AppText>
        <AppText variant="bodyStrong">{percent}%</AppText>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  caption: { flexDirection: 'row', gap: SPACING.sm },
  message: { flex: 1 },
  track: {
    height: SPACING.sm,
    marginVertical: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
