import type { Entitlement } from '../types/premium';

export interface Plan {
  id: string;
  period: 'month' | 'year';
  price: number;
  /** The billed amount as the store formats it, such as "£19.99". */
  formattedPrice: string;
}

export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'cancelled' | 'refused' };

/** Every method rejects when the store cannot be reached. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

export const FREE_ENTITLEMENT: Entitlement = { isPremium: false, expiresAt: null };

/** For a build with no store: it has no plans, so the Paywall says that purchases are unavailable. */
export const unavailableBillingService: BillingService = {
  getPlans: async () => [],
  purchase: async () => ({ status: 'refused' }),
  restore: async () => FREE_ENTITLEMENT,
  getEntitlement: async () => FREE_ENTITLEMENT,
};
