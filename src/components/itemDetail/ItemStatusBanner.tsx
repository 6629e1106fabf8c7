import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { useApp, useSession } from '../../hooks/useApp';
import { useSaveAction } from '../../hooks/useSaveAction';
import { retryAnalysis } from '../../stores/analysisQueue';
import type { Item } from '../../types/item';
import { Banner } from '../common/Banner';

export function ItemStatusBanner({ item }: { item: Item }): ReactElement | null {
  const app = useApp();
  const runSave = useSaveAction();
  const isOnline = useSession((session) => session.isOnline);

  if (item.aiStatus === 'done') return null;
  if (item.aiStatus === 'pending') {
    const message = isOnline
      ? 'Togs is waiting for the cut-out and tags.'
      : "Togs will cut it out and tag it when you're back online.";
    return <Banner icon={Clock} title="Pending." message={message} />;
  }
  return (
    <Banner
      icon={CircleAlert}
      tone="neutral"
      title="Couldn't detect this one."
      message={item.category ? undefined : 'Try again, or edit it to add the tags.'}
      action={{ label: 'Retry', onPress: () => runSave(retryAnalysis(app, item.id)) }}
    />
  );
}
