import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IllustrationFan, type IllustrationTriple } from './IllustrationFan';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
  illustrations?: IllustrationTriple;
  icon?: LucideIcon;
}

/** Explains an empty or failed screen. `children` are the buttons for the next step. */
export function EmptyState({ title, message, illustrations, icon, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {illustrations && <IllustrationFan names={illustrations} />}
      {icon && (
        <View style={styles.iconCircle}>
          <Icon icon={icon} size={30} />
        </View>
      )}
      <AppText role="heading" variant="subtitle" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  iconCircle: {
    alignSelf: 'center',
    marginBottom: SPACING.sm,
    padding: 20,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentSubtle,
  },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
}));
