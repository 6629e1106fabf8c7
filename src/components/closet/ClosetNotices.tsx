import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasStatus } from '../../domain/closetFilter';
import { formatCount } from '../../domain/text';
import { useApp, useData } from '../../hooks/useApp';
import { useSaveAction } from '../../hooks/useSaveAction';
import { markLaundryClean } from '../../stores/itemActions';
import { SPACING } from '../../styles/metrics';
import type { Item } from '../../types/item';
import { Banner } from '../common/Banner';

export const ClosetNotices = memo(function ClosetNotices({
  items,
}: {
  items: readonly Item[];
}): ReactElement | null {
  const navigation = useNavigation();
  const app = useApp();
  const runSave = useSaveAction();
  const draftCount = useData((data) => data.drafts.size);
  const laundryCount = items.filter((item) => hasStatus(item, 'inLaundry')).length;

  if (draftCount === 0 && laundryCount === 0) return null;
  return (
    <View style={styles.notices}>
      {draftCount > 0 && (
        <Banner
          icon={Images}
          message={`${formatCount(draftCount, 'photo')} waiting for review`}
          action={{ label: 'Review', onPress: () => navigation.navigate('BulkAdd') }}
        />
      )}
      {laundryCount > 0 && (
        <Banner
          icon={WashingMachine}
          tone="neutral"
          message={`${formatCount(laundryCount, 'item')} in the wash`}
          action={{
            label: 'Mark all clean',
            onPress: () => runSave(markLaundryClean(app)),
          }}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ notices: { gap: SPACING.sm, paddingVertical: SPACING.xs } });
