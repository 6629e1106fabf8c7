import { isPremiumActive } from '../domain/limits';
import type { PurchaseResult } from '../services/billingService';
import type { Entitlement } from '../types/premium';
import type { StoredData } from '../types/storedData';
import type { AppContext } from './appContext';

export function hasPremium({ data, services }: AppContext): boolean {
  return isPremiumActive(data.getState().entitlement, services.getNow());
}

function getEntitlementChanges({ services }: AppContext, entitlement: Entitlement): Partial<StoredData> {
  return { entitlement: { ...entitlement, lastCheckedAt: services.getNow().toISOString() } };
}

function cacheEntitlement(app: AppContext, entitlement: Entitlement): Promise<void> {
  return app.data.update(() => getEntitlementChanges(app, entitlement));
}

export async function refreshEntitlement(app: AppContext): Promise<void> {
  const cached = app.data.getState().entitlement;
  try {
    const entitlement = await app.services.billing.getEntitlement();
    // A purchase that completed during the check is newer than its result.
    await app.data.update((data) =>
      data.entitlement === cached ? getEntitlementChanges(app, entitlement) : {},
    );
  } catch {
    // The store is unreachable, so the cached entitlement stays in force until it expires.
  }
}

/** Resolves to `unsaved` when the store charged the user but the entitlement could not be stored. */
export async function purchasePlan(
  app: AppContext,
  planId: string,
): Promise<PurchaseResult['status'] | 'unsaved'> {
  const result = await app.services.billing.purchase(planId);
  if (result.status !== 'purchased') return result.status;
  try {
    await cacheEntitlement(app, result.entitlement);
    return 'purchased';
  } catch {
    return 'unsaved';
  }
}

/** Resolves to whether an active subscription was found. */
export async function restorePurchases(app: AppContext): Promise<boolean> {
  await cacheEntitlement(app, await app.services.billing.restore());
  return hasPremium(app);
}

export function startEntitlementRefresh(app: AppContext): () => void {
  void refreshEntitlement(app);
  return app.session.subscribe((state, previous) => {
    const hasReconnected = state.isOnline && !previous.isOnline;
    if (hasReconnected || state.foregroundCount !== previous.foregroundCount) void refreshEntitlement(app);
  });
}
