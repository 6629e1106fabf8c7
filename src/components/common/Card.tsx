import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card, borderWidth: 1, borderColor: colors.border },
}));
