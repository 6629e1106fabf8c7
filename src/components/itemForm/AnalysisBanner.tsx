import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Scissors from 'lucide-react-native/icons/scissors';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnalysisPauseReason } from '../../hooks/useAnalysisStatus';
import { useApp } from '../../hooks/useApp';
import { useSaveAction } from '../../hooks/useSaveAction';
import { retryAnalysis } from '../../stores/analysisQueue';
import { SPACING } from '../../styles/metrics';
import type { Item } from '../../types/item';
import { Banner } from '../common/Banner';
import { AnalysisPauseBanner } from './AnalysisPauseBanner';

/** Says what is missing from the analysis of `item`. Renders nothing when it has its tags and cut-out. */
export function AnalysisBanner({ item }: { item: Item }): ReactElement | null {
  const app = useApp();
  const runSave = useSaveAction();
  const pauseReason = useAnalysisPauseReason();
  const retryAction = { label: 'Retry', onPress: () => runSave(retryAnalysis(app, item.id)) };

  function renderBanner(): ReactElement | null {
    if (item.aiStatus === 'pending') {
      if (pauseReason) return <AnalysisPauseBanner reason={pauseReason} />;
      return (
        <Banner
          icon={Sparkles}
          tone="neutral"
          title="Detecting…"
          message="Anything you change stays as you set it."
        />
      );
    }
    if (item.category === null) {
      return <Banner icon={CircleAlert} title="Couldn't detect; fill in manually" action={retryAction} />;
    }
    if (item.imageCutoutPath !== null) return null;
    return (
      <Banner
        icon={Scissors}
        tone="neutral"
        message="Couldn't remove the background, so the original photo is used."
        action={retryAction}
      />
    );
  }

  const banner = renderBanner();
  return banner && <View style={styles.container}>{banner}</View>;
}

const styles = StyleSheet.create({ container: { marginBottom: SPACING.sm } });
