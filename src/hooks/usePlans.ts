import { useEffect, useState } from 'react';

import type { Plan } from '../services/billingService';
import { useApp } from './useApp';

type PlansState = { status: 'loading' | 'failed' } | { status: 'ready'; plans: Plan[] };

export function usePlans(): { plansState: PlansState; reloadPlans: () => void } {
  const { billing } = useApp().services;
  const [plansState, setPlansState] = useState<PlansState>({ status: 'loading' });
  const isLoading = plansState.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    billing.getPlans().then(
      (plans) => setPlansState({ status: 'ready', plans }),
      () => setPlansState({ status: 'failed' }),
    );
  }, [billing, isLoading]);
  return { plansState, reloadPlans: () => setPlansState({ status: 'loading' }) };
}
