import { createTestApp, restartTestApp } from '../../dev/testing/testApp';
import { FREE_ENTITLEMENT } from '../services/billingService';
import { hasPremium, purchasePlan, refreshEntitlement } from './entitlementActions';

it('keeps premium after an offline restart', async () => {
  const { services } = await createTestApp({ isPremium: true });
  services.billing.isUnreachable = true;
  const app = await restartTestApp(services);
  await refreshEntitlement(app);
  expect(hasPremium(app)).toBe(true);
});

it('ends cached premium at its expiry while offline', async () => {
  const app = await createTestApp({ isPremium: true });
  app.services.billing.isUnreachable = true;
  app.services.setNow(new Date(2028, 1, 1));
  await refreshEntitlement(app);
  expect(hasPremium(app)).toBe(false);
});

it('ends premium when the store reports a lapse', async () => {
  const app = await createTestApp({ isPremium: true });
  app.services.billing.entitlement = FREE_ENTITLEMENT;
  await refreshEntitlement(app);
  expect(hasPremium(app)).toBe(false);
});

it('ignores a check that started before a purchase and ends after it', async () => {
  const app = await createTestApp();
  let resolveCheck;
  app.services.billing.getEntitlement = () => new Promise((resolve) => (resolveCheck = resolve));
  const refresh = refreshEntitlement(app);
  await purchasePlan(app, 'monthly');
  resolveCheck(FREE_ENTITLEMENT);
  await refresh;
  expect(hasPremium(app)).toBe(true);
});

it('tells a purchase that could not be stored from a failed one', async () => {
  const app = await createTestApp();
  jest.spyOn(app.services.storage, 'multiSet').mockRejectedValue(new Error('ENOSPC'));
  expect(await purchasePlan(app, 'monthly')).toBe('unsaved');
});
