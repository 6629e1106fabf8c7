import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ItemStatistics } from '../../domain/statistics';
import { useApp } from '../../hooks/useApp';
import type { ItemListKind } from '../../types/navigation';
import { AppText } from '../common/AppText';
import { Columns } from '../common/Columns';
import { SectionHeader } from '../common/SectionHeader';
import { TextLink } from '../common/TextLink';
import { CaptionedTile } from './CaptionedTile';
import { ITEM_LISTS } from './itemLists';

const FOUR_COLUMN_MIN_WIDTH = 360;

/** The first row of a ranking, with a link to the rest. */
export const ItemListPreview = memo(function ItemListPreview({
  kind,
  entries,
}: {
  kind: ItemListKind;
  entries: ItemStatistics[];
}): ReactElement {
  const navigation = useNavigation();
  const { locale } = useApp().services;
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale >= FOUR_COLUMN_MIN_WIDTH ? 4 : 3;
  const { title, emptyMessage, getCaption } = ITEM_LISTS[kind];
  return (
    <>
      <SectionHeader title={title}>
        {entries.length > columnCount && (
          <TextLink
            variant="caption"
            label={`See all ${entries.length}`}
            onPress={() => navigation.navigate('ItemList', { kind })}
          />
        )}
      </SectionHeader>
      {entries.length === 0 && <AppText color="textSecondary">{emptyMessage}</AppText>}
      <Columns columnCount={columnCount}>
        {entries.slice(0, columnCount).map((entry) => (
          <CaptionedTile key={entry.item.id} item={entry.item} caption={getCaption(entry, locale)} />
        ))}
      </Columns>
    </>
  );
});
