import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FORMALITY_LABELS, WARMTH_LABELS } from '../../data/labels';
import { findNamedColor } from '../../domain/colors';
import { formatLongDate, toLocalDate } from '../../domain/dates';
import { suitsSports } from '../../domain/garments';
import { formatPrice } from '../../domain/money';
import { capitalizeFirst } from '../../domain/text';
import { useApp } from '../../hooks/useApp';
import { useWearSummaries } from '../../hooks/useWearSummaries';
import { SPACING } from '../../styles/metrics';
import type { Item } from '../../types/item';
import { ColorSwatch } from '../common/ColorSwatch';
import { FieldRow } from '../common/FieldRow';
import { LevelRow } from '../common/LevelRow';

export function ItemFields({ item }: { item: Item }): ReactElement {
  const { locale } = useApp().services;
  const lastWornDate = useWearSummaries().get(item.id)?.lastWornDate;
  return (
    <View style={styles.fields}>
      <LevelRow label="Warmth" level={item.warmth} levelLabels={WARMTH_LABELS} />
      <LevelRow label="Formality" level={item.formality} levelLabels={FORMALITY_LABELS} />
      {item.colors.length > 0 && (
        <FieldRow
          label="Colours"
          value={capitalizeFirst(item.colors.map((hex) => findNamedColor(hex).name).join(', '))}
        >
          <View style={styles.swatches}>
            {item.colors.map((hex) => (
              <ColorSwatch key={hex} hex={hex} />
            ))}
          </View>
        </FieldRow>
      )}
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
  swatches: { flexDirection: 'row', gap: SPACING.xs },
});
