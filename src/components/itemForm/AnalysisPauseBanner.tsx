import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import type { AnalysisPauseReason } from '../../hooks/useAnalysisStatus';
import { useApp } from '../../hooks/useApp';
import { resumeAnalysis } from '../../stores/analysisQueue';
import { Banner } from '../common/Banner';

const CONTENTS = {
  offline: {
    icon: WifiOff,
    title: "You're offline.",
    message: "Save now, and Togs will cut out and tag your clothes once you're back online.",
  },
  serverUnreachable: {
    icon: CloudOff,
    title: "Can't reach Togs.",
    message: 'Save now, and the cut-out and tags will follow.',
  },
  storageFailed: {
    icon: HardDrive,
    title: "Couldn't store the cut-out.",
    message: 'Free up some space on your phone.',
  },
};

/** Says why pending photos are waiting. */
export function AnalysisPauseBanner({ reason }: { reason: AnalysisPauseReason }): ReactElement {
  const app = useApp();
  const action = reason === 'offline' ? undefined : { label: 'Retry', onPress: () => resumeAnalysis(app) };
  return <Banner {...CONTENTS[reason]} tone="neutral" action={action} />;
}
