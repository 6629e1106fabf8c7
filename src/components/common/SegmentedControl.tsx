import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  options,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                isCentered
                maxFontSizeMultiplier={1.5}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.tile, backgroundColor: colors.surface },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: SPACING.xs },
  segment: { flexGrow: 1, overflow: 'hidden', justifyContent: 'center', borderRadius: RADIUS.small },
  selectedSegment: { backgroundColor: colors.surfaceRaised },
}));
