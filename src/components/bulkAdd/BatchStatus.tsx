import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FREE_ITEM_LIMIT } from '../../domain/limits';
import { formatCount } from '../../domain/text';
import { useAnalysis, useAnalysisPauseReason } from '../../hooks/useAnalysisStatus';
import { usePaywall } from '../../hooks/usePaywall';
import { SPACING } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { ProgressBar } from '../common/ProgressBar';
import { AnalysisPauseBanner } from '../itemForm/AnalysisPauseBanner';

interface BatchStatusProps {
  photoCount: number;
  analyzedCount: number;
  overLimitCount: number;
}

/** The progress bar of a bulk add, and what keeps any of its photos out of the closet. */
export function BatchStatus({ photoCount, analyzedCount, overLimitCount }: BatchStatusProps): ReactElement {
  const openPaywall = usePaywall();
  const pauseReason = useAnalysisPauseReason();
  const failedImportCount = useAnalysis((state) => state.failedImportCount);
  const isComplete = analyzedCount === photoCount;

  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <AppText variant="bodyStrong">{`${analyzedCount} of ${photoCount} ready`}</AppText>
        <AppText variant="caption" color="textSecondary">
          Tap a photo to edit it
        </AppText>
      </View>
      <ProgressBar label="Photos ready" percent={Math.round((100 * analyzedCount) / photoCount)} />
      {pauseReason && !isComplete && <AnalysisPauseBanner reason={pauseReason} />}
      {failedImportCount > 0 && (
        <Banner
          icon={CircleAlert}
          tone="neutral"
          title={`Couldn't add ${formatCount(failedImportCount, 'photo')}.`}
          message="A file may be damaged, or your phone may be out of space."
        />
      )}
      {overLimitCount > 0 && (
        <Banner
          icon={Lock}
          title={`${formatCount(overLimitCount, 'photo')} won't fit.`}
          message={`The free closet holds ${FREE_ITEM_LIMIT} items.`}
          action={{ label: 'Upgrade', onPress: () => openPaywall('itemLimit') }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, paddingBottom: SPACING.sm },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
