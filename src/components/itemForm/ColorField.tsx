import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findNamedColor, NAMED_COLORS } from '../../domain/colors';
import { toggleColor } from '../../domain/itemEdits';
import { capitalizeFirst } from '../../domain/text';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useColors } from '../../styles/theme';
import { MAX_COLOR_COUNT } from '../../types/item';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ColorsRow } from '../common/ColorsRow';
import { ColorSwatch } from '../common/ColorSwatch';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';

interface ColorFieldProps {
  colors: readonly string[];
  onChange: (colors: string[]) => void;
}

/** The named colors list some names in several shades; the palette shows the first. */
const PALETTE = NAMED_COLORS.filter(
  (color) => NAMED_COLORS.find(({ name }) => name === color.name) === color,
);

function Palette({ colors, onChange }: ColorFieldProps): ReactElement {
  const { accentSubtle, textPrimary } = useColors();
  const selectedNames = colors.map((hex) => findNamedColor(hex).name);
  return (
    <View style={styles.palette}>
      {PALETTE.map(({ name, hex }) => {
        const isSelected = selectedNames.includes(name);
        return (
          <Touchable
            key={name}
            role="checkbox"
            aria-checked={isSelected}
            disabled={!isSelected && colors.length >= MAX_COLOR_COUNT}
            onPress={() => onChange(toggleColor(colors, hex))}
            style={[styles.option, isSelected && { backgroundColor: accentSubtle, borderColor: textPrimary }]}
          >
            <ColorSwatch hex={hex} size={32} />
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              isCentered
              maxFontSizeMultiplier={1.3}
              style={styles.optionLabel}
            >
              {capitalizeFirst(name)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function ColorField({ colors, onChange }: ColorFieldProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = (): void => setIsPickerOpen(false);

  return (
    <>
      <ColorsRow colors={colors} onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <Sheet title="Colours" onClose={closePicker} footer={<Button label="Done" onPress={closePicker} />}>
          <AppText color="textSecondary">{`Pick up to ${MAX_COLOR_COUNT}, the main colour first.`}</AppText>
          <Palette colors={colors} onChange={onChange} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  palette: { flexDirection: 'row', flexWrap: 'wrap', marginTop: SPACING.md },
  option: {
    width: '20%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: RADIUS.small,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  optionLabel: { fontSize: 11, lineHeight: 15 },
});
