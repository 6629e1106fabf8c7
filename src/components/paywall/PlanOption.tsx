import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Plan } from '../../services/billingService';
import { RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface PlanOptionProps {
  plan: Plan;
  /** The plan that a yearly plan's saving is measured against. */
  monthlyPlan: Plan | undefined;
  isSelected: boolean;
  onPress: () => void;
}

function getPlanNote(plan: Plan, monthlyPlan: Plan | undefined): string {
  const savingPercent =
    plan.period === 'year' && monthlyPlan ? Math.floor(100 * (1 - plan.price / (12 * monthlyPlan.price))) : 0;
  return savingPercent > 0 ? `Save ${savingPercent}%` : 'Cancel any time';
}

export function PlanOption({ plan, monthlyPlan, isSelected, onPress }: PlanOptionProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View style={styles.labels}>
        <AppText variant="button">{plan.period === 'year' ? 'Yearly' : 'Monthly'}</AppText>
        <AppText variant="caption" color="textSecondary">
          {getPlanNote(plan, monthlyPlan)}
        </AppText>
      </View>
      <AppText variant="heading">{`${plan.formattedPrice} / ${plan.period}`}</AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + 2,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selectedOption: { borderColor: colors.textPrimary, backgroundColor: colors.accentSubtle },
  labels: { flexGrow: 1 },
}));
