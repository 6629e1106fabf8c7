import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';
import { Sheet } from '../common/Sheet';

interface TransferSheetProps {
  title: string;
  /** From 0 to 1. */
  progress: number;
  onCancel: () => void;
}

export function TransferSheet({ title, progress, onCancel }: TransferSheetProps): ReactElement {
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
      <ProgressBar label={title} percent={percent} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', gap: SPACING.sm, marginBottom: SPACING.md },
  message: { flex: 1 },
});
