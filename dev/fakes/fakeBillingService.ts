import dayjs from 'dayjs';

import {
  FREE_ENTITLEMENT,
  type BillingService,
  type Plan,
  type PurchaseResult,
} from '../../src/services/billingService';
import type { Entitlement } from '../../src/types/premium';

export interface FakeBillingService extends BillingService {
  plans: Plan[];
  entitlement: Entitlement;
  purchaseStatus: PurchaseResult['status'];
  isUnreachable: boolean;
}

export function createFakeBillingService(getNow: () => Date): FakeBillingService {
  async function sendResponse<Value>(getValue: () => Value): Promise<Value> {
    if (billing.isUnreachable) throw new Error('FakeBillingService.isUnreachable is true');
    return getValue();
  }

  function completePurchase(planId: string): PurchaseResult {
    if (billing.purchaseStatus !== 'purchased') return { status: billing.purchaseStatus };
    const expiresAt = dayjs(getNow())
      .add(1, planId === 'yearly' ? 'year' : 'month')
      .toISOString();
    billing.entitlement = { isPremium: true, expiresAt };
    return { status: 'purchased', entitlement: billing.entitlement };
  }

  const billing: FakeBillingService = {
    plans: [
      { id: 'yearly', period: 'year', price: 19.99, formattedPrice: '£19.99' },
      { id: 'monthly', period: 'month', price: 2.99, formattedPrice: '£2.99' },
    ],
    entitlement: FREE_ENTITLEMENT,
    purchaseStatus: 'purchased',
    isUnreachable: false,
    getPlans: () => sendResponse(() => billing.plans),
    purchase: (planId) => sendResponse(() => completePurchase(planId)),
    restore: () => sendResponse(() => billing.entitlement),
    getEntitlement: () => sendResponse(() => billing.entitlement),
  };
  return billing;
}
