import ChartPie from 'lucide-react-native/icons/chart-pie';
import Moon from 'lucide-react-native/icons/moon';
import Shirt from 'lucide-react-native/icons/shirt';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FREE_DAILY_SUGGESTION_LIMIT, FREE_ITEM_LIMIT } from '../../domain/limits';
import { RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import type { PaywallReason } from '../../types/premium';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IllustrationFan } from '../common/IllustrationFan';

const HEADLINES: Record<PaywallReason, { title: string; message: string }> = {
  itemLimit: {
    title: 'Room for everything',
    message: `Your closet has all ${FREE_ITEM_LIMIT} of its free items.`,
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

export function PremiumPitch({ reason }: { reason: PaywallReason }): ReactElement {
  const styles = useStyles();
  const { title, message } = HEADLINES[reason];
  return (
    <View style={styles.pitch}>
      <IllustrationFan names={['denim-jacket', 'blue-dress', 'brown-boots']} />
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      <View style={styles.benefits}>
        {BENEFITS.map(({ icon, label }) => (
          <View key={label} style={styles.benefit}>
            <View style={styles.iconCircle}>
              <Icon icon={icon} size={18} />
            </View>
            <AppText style={styles.benefitLabel}>{label}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pitch: { flexGrow: 1, justifyContent: 'center' },
  benefits: { gap: SPACING.sm + 2, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.lg + SPACING.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  iconCircle: { padding: SPACING.sm, borderRadius: RADIUS.pill, backgroundColor: colors.accentSubtle },
  benefitLabel: { flex: 1 },
}));
