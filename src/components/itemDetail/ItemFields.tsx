import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FORMALITY_LABELS, WARMTH_LABELS } from '../../data/labels';
import { formatLongDate, toLocalDate } from '../../domain/dates';
import { suitsSports } from '../../domain/garments';
import { formatPrice } from '../../domain/money';
import { useApp } from '../../hooks/useApp';
import { useWearSummaries } from '../../hooks/useWearSummaries';
import { SPACING } from '../../styles/metrics';
import type { Item } from '../../types/item';
import { ColorsRow } from '../common/ColorsRow';
import { FieldRow } from '../common/FieldRow';
import { LevelRow } from '../common/LevelRow';

export function ItemFields({ item }: { item: Item }): ReactElement {
  const { locale } = useApp().services;
  const lastWornDate = useWearSummaries().get(item.id)?.lastWornDate;
  return (
    <View style={styles.fields}>
      <LevelRow label="Warmth" level={item.warmth} levelLabels={WARMTH_LABELS} />
      <LevelRow label="Formality" level={item.formality} levelLabels={FORMALITY_LABELS} />
      {item.colors.length > 0 && <ColorsRow colors={item.colors} />}
      <FieldRow label="Good for sports" value={suitsSports(item) ? 'Yes' : 'No'} />
      {item.brand !== '' && <FieldRow label="Brand" value={item.brand} />}
      {item.price !== null && <FieldRow label="Price" value={formatPrice(item.price, locale)} />}
      {item.tags.length > 0 && <FieldRow label="Tags" value={item.tags.join(', ')} />}
      {item.notes !== '' && <FieldRow label="Notes" description={item.notes} />}
      {lastWornDate !== undefined && <FieldRow label="Last worn" value={formatLongDate(lastWornDate)} />}
      <FieldRow label="Added" value={formatLongDate(toLocalDate(item.createdAt))} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { marginTop: SPACING.sm },
});
