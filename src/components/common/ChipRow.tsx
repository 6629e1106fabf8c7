import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../styles/metrics';

/** One scrolling line of chips. It extends over its parent's screen margins to the screen edges. */
export function ChipRow({ ref, children }: PropsWithChildren<{ ref?: Ref<ScrollView> }>): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  group: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: 2 },
});
