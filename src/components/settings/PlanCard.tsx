import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLongDate, toLocalDate } from '../../domain/dates';
import { FREE_DAILY_SUGGESTION_LIMIT, FREE_ITEM_LIMIT } from '../../domain/limits';
import { useData, useIsPremium } from '../../hooks/useApp';
import { usePaywall } from '../../hooks/usePaywall';
import { openSubscriptionManagement } from '../../services/storeLinks';
import { SPACING } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconBadge } from '../common/IconBadge';

function describePremiumPlan(expiresAt: string | null): string {
  return expiresAt
    ? `Paid until ${formatLongDate(toLocalDate(expiresAt))}`
    : 'Unlimited items and suggestions';
}

function describeFreePlan(itemCount: number): string {
  const usage =
    itemCount > FREE_ITEM_LIMIT
      ? `${itemCount} items, over the limit of ${FREE_ITEM_LIMIT}`
      : `${itemCount} of ${FREE_ITEM_LIMIT} items`;
  return `${usage}\n${FREE_DAILY_SUGGESTION_LIMIT} suggestions a day`;
}

export function PlanCard(): ReactElement {
  const isPremium = useIsPremium();
  const expiresAt = useData((data) => data.entitlement?.expiresAt ?? null);
  const itemCount = useData((data) => data.items.size);
  const openPaywall = usePaywall();
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconBadge icon={Sparkles} size={44} />
        <View style={styles.text}>
          <AppText variant="heading">{isPremium ? 'Togs Premium' : 'Free plan'}</AppText>
          <AppText variant="caption" color="textSecondary">
            {isPremium ? describePremiumPlan(expiresAt) : describeFreePlan(itemCount)}
          </AppText>
        </View>
      </View>
      {isPremium ? (
        <Button
          label="Manage subscription"
          variant="secondary"
          isCompact
          onPress={openSubscriptionManagement}
        />
      ) : (
        <Button label="Upgrade" isCompact onPress={() => openPaywall('upgrade')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginTop: SPACING.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
