import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface TileButtonProps {
  icon: LucideIcon;
  label: string;
  position: Pick<ViewStyle, 'top' | 'left' | 'right'>;
  onPress: () => void;
}

/** A small round button over the outfit tile, with a full-size touch target. */
export function TileButton({ icon, label, position, onPress }: TileButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.target, position]}>
      <View style={styles.circle}>
        <Icon icon={icon} size={18} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { padding: 6, borderRadius: RADIUS.pill, backgroundColor: colors.background },
}));
