import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { StackHeader } from '../components/common/Headers';
import { Screen } from '../components/common/Screen';
import { Skeleton } from '../components/common/Skeleton';
import { TextLink } from '../components/common/TextLink';
import { PlanOption } from '../components/paywall/PlanOption';
import { PremiumBenefits } from '../components/paywall/PremiumBenefits';
import { STORE_MESSAGES } from '../components/paywall/storeMessages';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useApp } from '../hooks/useApp';
import { usePlans } from '../hooks/usePlans';
import { playSuccessHaptic } from '../services/haptics';
import { purchasePlan, restorePurchases } from '../stores/entitlementActions';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../styles/metrics';
import type { StackScreenProps } from '../types/navigation';

type StoreOutcome = 'purchased' | keyof typeof STORE_MESSAGES;

export function PaywallScreen({ navigation, route }: StackScreenProps<'Paywall'>): ReactElement {
  const app = useApp();
  const { plansState, reloadPlans } = usePlans();
  const [chosenPlanId, setChosenPlanId] = useState<string | null>(null);
  const [message, setMessage] = useState<string | null>(null);
  const [hasUnsavedPurchase, setHasUnsavedPurchase] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  // State updates too late to stop a double tap.
  const isRequestRunning = useRef(false);
  useAnnouncement(message);

  const plans = plansState.status === 'ready' ? plansState.plans : [];
  const selectedPlan = plans.find((plan) => plan.id === chosenPlanId) ?? plans[0];
  const monthlyPlan = plans.find((plan) => plan.period === 'month');

  const runStoreRequest = async (sendRequest: () => Promise<StoreOutcome>): Promise<void> => {
    if (isRequestRunning.current) return;
    isRequestRunning.current = true;
    setIsBusy(true);
    setMessage(null);
    const outcome = await sendRequest().catch((): StoreOutcome => 'unreachable');
    isRequestRunning.current = false;
    setIsBusy(false);
    if (outcome === 'unsaved') setHasUnsavedPurchase(true);
    if (outcome !== 'purchased') return setMessage(STORE_MESSAGES[outcome]);

    playSuccessHaptic();
    if (!navigation.isFocused()) return;
    navigation.goBack();
    app.session.getState().actionAfterPurchase?.();
  };
  const restorePlan = (): Promise<void> =>
    runStoreRequest(async () => ((await restorePurchases(app)) ? 'purchased' : 'nothingToRestore'));

  return (
    <Screen isScrollable header={<StackHeader isModal />}>
      <PremiumBenefits reason={route.params.reason} />
      <View style={styles.offer}>
        {plansState.status === 'loading' && (
          <>
            <Skeleton style={styles.planSkeleton} />
            <Skeleton style={styles.planSkeleton} />
            <Skeleton style={styles.buttonSkeleton} />
          </>
        )}
        {plansState.status === 'failed' && (
          <Banner
            icon={CircleAlert}
            tone="neutral"
            message={STORE_MESSAGES.unreachable}
            action={{ label: 'Retry', onPress: reloadPlans }}
          />
        )}
        {plansState.status === 'ready' && !selectedPlan && (
          <Banner
            icon={CircleAlert}
            tone="neutral"
            title="Purchases are unavailable."
            message="Everything in the free plan keeps working."
          />
        )}
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            monthlyPlan={monthlyPlan}
            isSelected={plan === selectedPlan}
            onPress={() => setChosenPlanId(plan.id)}
          />
        ))}
        {message !== null && <Banner icon={CircleAlert} tone="neutral" message={message} />}
        {selectedPlan && (
          <>
            <Button
              label={hasUnsavedPurchase ? 'Restore purchase' : 'Purchase'}
              isLoading={isBusy}
              onPress={
                hasUnsavedPurchase
                  ? restorePlan
                  : () => runStoreRequest(() => purchasePlan(app, selectedPlan.id))
              }
            />
            <AppText variant="caption" color="textSecondary" isCentered>
              {`Renews automatically at ${selectedPlan.formattedPrice} a ${selectedPlan.period} until you cancel in your store account.`}
            </AppText>
          </>
        )}
      </View>
      <View style={styles.links}>
        <TextLink variant="caption" label="Restore" onPress={restorePlan} />
        <TextLink variant="caption" label="Terms" onPress={() => navigation.navigate('Terms')} />
        <TextLink variant="caption" label="Privacy" onPress={() => navigation.navigate('Privacy')} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  offer: { gap: SPACING.sm + 2 },
  planSkeleton: { height: 64, borderRadius: RADIUS.card },
  buttonSkeleton: { height: BUTTON_HEIGHT },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.md },
});
