import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/metrics';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import { IllustrationFan, type IllustrationTriple } from './IllustrationFan';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
  illustrations?: IllustrationTriple;
  icon?: LucideIcon;
}

/** Explains an empty or failed screen. `children` are the buttons for the next step. */
export function EmptyState({ title, message, illustrations, icon, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustrations && <IllustrationFan names={illustrations} />}
      {icon && (
        <View style={styles.badge}>
          <IconBadge icon={icon} size={68} />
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

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  badge: { marginBottom: SPACING.sm },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
});
