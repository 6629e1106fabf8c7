import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';

import { EmptyState } from '../components/common/EmptyState';
import { Grid } from '../components/common/Grid';
import { StackHeader } from '../components/common/Headers';
import { Screen } from '../components/common/Screen';
import { CaptionedTile } from '../components/stats/CaptionedTile';
import { ITEM_LISTS } from '../components/stats/itemLists';
import { useApp } from '../hooks/useApp';
import { useStatistics } from '../hooks/useStatistics';
import type { StackScreenProps } from '../types/navigation';

export function ItemListScreen({ route }: StackScreenProps<'ItemList'>): ReactElement {
  const { locale } = useApp().services;
  const { title, emptyMessage, getCaption } = ITEM_LISTS[route.params.kind];
  const entries = useStatistics()[route.params.kind].map((entry) => ({ ...entry, id: entry.item.id }));
  return (
    <Screen header={<StackHeader title={title} />}>
      <Grid
        entries={entries}
        columnCount={3}
        renderEntry={(entry) => <CaptionedTile item={entry.item} caption={getCaption(entry, locale)} />}
        ListEmptyComponent={<EmptyState icon={Shirt} title="Nothing here" message={emptyMessage} />}
      />
    </Screen>
  );
}
