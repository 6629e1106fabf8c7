import { fireEvent, screen } from '@testing-library/react-native';

import { buildItem } from '../../dev/testing/records';
import { flushPromises, openTab, pressControl, renderApp } from '../../dev/testing/renderApp';
import { hasPremium } from '../stores/entitlementActions';

const fullCloset = Array.from({ length: 30 }, (_, index) => buildItem(`shirt-${index}`, 'shirt'));

async function openPaywall(billingState = {}) {
  const app = await renderApp({ items: fullCloset });
  Object.assign(app.services.billing, billingState);
  await openTab('Closet');
  await pressControl('Add');
  return app;
}

it('names the limit that was reached', async () => {
  await openPaywall();
  expect(screen.getByText('The free closet holds 30 items.')).toBeOnTheScreen();
});

it('continues the interrupted action after a purchase', async () => {
  await openPaywall();
  await pressControl('Purchase');
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

it('buys the chosen plan once on a double tap', async () => {
  const app = await openPaywall();
  const purchase = jest.spyOn(app.services.billing, 'purchase');
  await pressControl(/Monthly/, 'radio');
  const button = screen.getByRole('button', { name: 'Purchase' });
  fireEvent.press(button);
  fireEvent.press(button);
  await flushPromises();
  expect(purchase.mock.calls).toEqual([['monthly']]);
});

it.each([
  ['cancelled', /haven't been charged/],
  ['refused', /declined the purchase/],
])('stays open without premium when the purchase is %s', async (purchaseStatus, expectedMessage) => {
  const app = await openPaywall({ purchaseStatus });
  await pressControl('Purchase');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(hasPremium(app)).toBe(false);
});

it('offers to restore a purchase that could not be saved', async () => {
  const app = await openPaywall();
  jest.spyOn(app.services.storage, 'multiSet').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressControl('Purchase');
  await pressControl('Restore purchase');
  expect(hasPremium(app)).toBe(true);
});

it('shows a message when there is nothing to restore', async () => {
  await openPaywall();
  await pressControl('Restore');
  expect(screen.getByText(/Nothing to restore/)).toBeOnTheScreen();
});

it('restores an existing subscription', async () => {
  const app = await openPaywall({ entitlement: { isPremium: true, expiresAt: null } });
  await pressControl('Restore');
  expect(hasPremium(app)).toBe(true);
});

it('says that purchases are unavailable when the store has no plans', async () => {
  await openPaywall({ plans: [] });
  expect(screen.getByText(/Purchases are unavailable/)).toBeOnTheScreen();
});

it('loads the plans on Retry after the store was unreachable', async () => {
  const app = await openPaywall({ isUnreachable: true });
  app.services.billing.isUnreachable = false;
  await pressControl('Retry');
  expect(screen.getByText('£19.99 / year')).toBeOnTheScreen();
});
