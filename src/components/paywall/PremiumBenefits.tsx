import ChartPie from 'lucide-react-native/icons/chart-pie';
import Moon from 'lucide-react-native/icons/moon';
import Shirt from 'lucide-react-native/icons/shirt';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FREE_DAILY_SUGGESTION_LIMIT, FREE_ITEM_LIMIT } from '../../domain/limits';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { SPACING } from '../../styles/metrics';
import type { PaywallReason } from '../../types/premium';
import { AppText } from '../common/AppText';
import { IconBadge } from '../common/IconBadge';
import { IllustrationFan } from '../common/IllustrationFan';

const HEADLINES: Record<PaywallReason, { title: string; message: string }> = {
  itemLimit: {
    title: 'Room for everything',
    message: `The free closet holds ${FREE_ITEM_LIMIT} items.`,
  },
  suggestionLimit: {
    title: 'Keep the ideas coming',
    message: `You've used today's ${FREE_DAILY_SUGGESTION_LIMIT} free suggestions.`,
  },
  darkMode: { title: 'Easy on early eyes', message: 'Dark mode comes with Togs Premium.' },
  statistics: { title: 'Know your wardrobe', message: 'Detailed stats come with Togs Premium.' },
  upgrade: { title: 'Togs Premium', message: 'Your whole wardrobe, with no limits.' },
};

const BENEFITS = [
  { icon: Shirt, label: 'Unlimited items' },
  { icon: Sparkles, label: 'Unlimited outfit suggestions' },
  { icon: ChartPie, label: 'Detailed wardrobe stats' },
  { icon: Moon, label: 'Dark mode' },
];

export function PremiumBenefits({ reason }: { reason: PaywallReason }): ReactElement {
  const isShortWindow = useIsShortWindow();
  const { title, message } = HEADLINES[reason];
  return (
    <View style={styles.container}>
      {!isShortWindow && <IllustrationFan names={['denim-jacket', 'blue-dress', 'brown-boots']} />}
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      <View style={styles.benefits}>
        {BENEFITS.map(({ icon, label }) => (
          <View key={label} style={styles.benefit}>
            <IconBadge icon={icon} />
            <AppText style={styles.benefitLabel}>{label}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  benefits: { gap: SPACING.sm + 2, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.lg + SPACING.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  benefitLabel: { flex: 1 },
});
