import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { useOptimisticInput } from '../../hooks/useOptimisticInput';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles, useColors } from '../../styles/theme';
import { TEXT_STYLES } from '../../styles/typography';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export const SearchField = memo(function SearchField({
  placeholder,
  value,
  onChangeText,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const [text, changeText] = useOptimisticInput(value, onChangeText);
  return (
    <View style={styles.field}>
      <Icon icon={Search} size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={useColors().textSecondary}
        value={text}
        onChangeText={changeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        style={styles.input}
      />
      {text ? <IconButton icon={X} label="Clear search" onPress={() => changeText('')} /> : null}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md + 2,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    color: colors.textPrimary,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
}));
