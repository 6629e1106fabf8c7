import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles, useColors } from '../../styles/theme';
import { TEXT_STYLES } from '../../styles/typography';
import { AppText } from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string | null;
}

export function TextField({ label, error, ...inputProps }: TextFieldProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="textSecondary" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={useColors().textSecondary}
        maxFontSizeMultiplier={2}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          Boolean(error) && styles.invalidInput,
        ]}
        {...inputProps}
      />
      {error ? (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    color: colors.textPrimary,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  multilineInput: { minHeight: 92, textAlignVertical: 'top' },
  invalidInput: { borderColor: colors.danger },
}));
