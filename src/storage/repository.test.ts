import { buildItem, buildOutfit } from '../../dev/testing/records';
import { createTestApp, restartTestApp } from '../../dev/testing/testApp';
import { injectWriteFault } from '../../dev/testing/writeFaults';
import { deleteItems, updateItems } from '../stores/itemActions';
import { loadData } from '../stores/loadActions';
import { updateSettings } from '../stores/settingsActions';
import { FORMAT_VERSION } from './migrations';
import { MAX_ROW_LENGTH, serializeRecord } from './rows';

const shirt = buildItem('shirt', 'shirt');
const jeans = buildItem('jeans', 'jeans');

async function createServices(rows = {}) {
  const { services } = await createTestApp({ items: [shirt, jeans] });
  Object.entries(rows).forEach(([key, value]) => services.storage.rows.set(key, value));
  return services;
}

describe('an unreadable record', () => {
  it.each([
    ['truncated JSON', '{"version":1,"rec'],
    ['JSON null', 'null'],
    ['an invalid field', serializeRecord({ ...shirt, warmth: 9 })],
    ['no version', JSON.stringify({ record: shirt })],
    ['a newer version', JSON.stringify({ version: FORMAT_VERSION + 1, record: shirt })],
    ['the id of another record', serializeRecord({ ...jeans, brand: 'Wrong key' })],
  ])('with %s is quarantined while the rest loads', async (_, value) => {
    const app = await restartTestApp(await createServices({ 'items/shirt': value }));

    expect([...app.data.getState().items.values()]).toEqual([jeans]);
    expect(app.session.getState()).toMatchObject({ loadStatus: 'ready', quarantinedRecordCount: 1 });
    expect(app.services.storage.rows.get('quarantine/0/items/shirt')).toBe(value);
  });

  it.each([0, 1, 2])('is reported after a process that was killed at write %d', async (writeIndex) => {
    const services = await createServices({ 'items/shirt': '{' });
    const fault = injectWriteFault(services, 'kill', writeIndex);
    await restartTestApp(services);
    fault.remove();

    expect((await restartTestApp(services)).session.getState().quarantinedRecordCount).toBe(1);
  });

  it('is not reported once it is readable', async () => {
    const services = await createServices({ 'items/shirt': '{' });
    await restartTestApp(services);
    services.storage.rows.set('quarantine/0/items/shirt', serializeRecord(shirt));

    expect((await restartTestApp(services)).session.getState().quarantinedRecordCount).toBe(0);
  });

  it('does not replace an earlier copy of the same key', async () => {
    const services = await createServices({ settings: 'second', 'quarantine/0/settings': 'first' });
    await restartTestApp(services);

    expect(services.storage.rows.get('quarantine/0/settings')).toBe('first');
    expect(services.storage.rows.get('quarantine/1/settings')).toBe('second');
  });

  it('is copied before it is overwritten, when the copy failed during the load', async () => {
    const newerSettings = JSON.stringify({ version: FORMAT_VERSION + 1, record: { unit: 'K' } });
    const services = await createServices({ settings: newerSettings });
    injectWriteFault(services, 'error', 0);
    const app = await restartTestApp(services);
    expect(services.storage.rows.get('settings')).toBe(newerSettings);

    await updateSettings(app, { unit: 'F' });

    expect(services.storage.rows.get('quarantine/0/settings')).toBe(newerSettings);
    expect((await restartTestApp(services)).data.getState().settings.unit).toBe('F');
  });

  it('leaves quarantine once it is readable', async () => {
    const coat = buildItem('coat', 'coat');
    const app = await restartTestApp(
      await createServices({ 'quarantine/0/items/coat': serializeRecord(coat) }),
    );

    expect(app.data.getState().items.get('coat')).toEqual(coat);
    expect([...app.services.storage.rows.keys()].filter((key) => key.endsWith('coat'))).toEqual([
      'items/coat',
    ]);
  });

  it('stays in quarantine when its key holds a valid record', async () => {
    const oldShirt = serializeRecord({ ...shirt, brand: 'Old' });
    const app = await restartTestApp(await createServices({ 'quarantine/0/items/shirt': oldShirt }));

    expect(app.data.getState().items.get('shirt')).toEqual(shirt);
    expect(app.services.storage.rows.get('quarantine/0/items/shirt')).toBe(oldShirt);
  });
});

it('resets only the invalid field of the settings', async () => {
  const settings = serializeRecord({ unit: 'F', notifyTime: '25:99', hasCompletedOnboarding: true });
  const app = await restartTestApp(await createServices({ settings }));

  expect(app.data.getState().settings).toMatchObject({
    unit: 'F',
    notifyTime: '07:30',
    hasCompletedOnboarding: true,
  });
});

it('leaves a key that it does not own unchanged and unreported', async () => {
  const app = await restartTestApp(await createServices({ 'trips/1': '{}', constructor: 'x' }));

  expect(app.services.storage.rows.get('trips/1')).toBe('{}');
  expect(app.session.getState().quarantinedRecordCount).toBe(0);
});

describe('a failed read', () => {
  async function startWithFailedRead() {
    const services = await createServices();
    jest.spyOn(services.storage, 'multiGet').mockRejectedValueOnce(new Error('database is locked'));
    return restartTestApp(services);
  }

  it('blocks every write', async () => {
    const app = await startWithFailedRead();
    const rowsBefore = new Map(app.services.storage.rows);

    await expect(updateSettings(app, { unit: 'F' })).rejects.toThrow('before DataStore.load');
    expect(app.session.getState().loadStatus).toBe('failed');
    expect(app.services.storage.rows).toEqual(rowsBefore);
    expect(app.services.images.files.size).toBe(6);
  });

  it('can be retried', async () => {
    const app = await startWithFailedRead();
    await loadData(app);

    expect(app.data.getState().items.size).toBe(2);
  });
});

describe('a failed write', () => {
  it('rolls back the rows that were already written', async () => {
    const app = await createTestApp({
      items: [shirt, jeans],
      outfits: [buildOutfit('outfit', ['shirt', 'jeans'])],
    });
    const rowsBefore = new Map(app.services.storage.rows);
    injectWriteFault(app.services, 'error', 1);

    await expect(deleteItems(app, ['shirt'])).rejects.toThrow('injected');
    expect(app.services.storage.rows).toEqual(rowsBefore);
    expect(app.data.getState().outfits.size).toBe(1);
  });

  it('is rolled back by the next write when the rollback failed too', async () => {
    const app = await createTestApp({ items: [shirt, jeans] });
    const fault = injectWriteFault(app.services, 'kill', 1);
    await expect(updateItems(app, ['shirt', 'jeans'], { favorite: true })).rejects.toThrow('injected');
    fault.remove();

    await updateSettings(app, { unit: 'F' });

    expect((await restartTestApp(app.services)).data.getState()).toEqual(app.data.getState());
  });

  it('does not block a deletion while the disk stays full', async () => {
    const app = await createTestApp({ items: [shirt, jeans] });
    jest.spyOn(app.services.storage, 'multiSet').mockRejectedValue(new Error('disk is full'));
    await expect(updateItems(app, ['shirt'], { favorite: true })).rejects.toThrow('disk is full');

    await deleteItems(app, ['jeans']);

    expect(app.services.storage.rows.has('items/jeans')).toBe(false);
  });
});

it('refuses a row that Android could not read back', async () => {
  const app = await createTestApp({ items: [shirt] });

  await expect(updateItems(app, ['shirt'], { notes: 'x'.repeat(MAX_ROW_LENGTH) })).rejects.toThrow(
    'items/shirt',
  );
  expect(app.services.storage.rows.get('items/shirt')).toBe(serializeRecord(shirt));
});

it('writes only the records that changed', async () => {
  const app = await createTestApp({ items: [shirt, jeans] });
  const multiSet = jest.spyOn(app.services.storage, 'multiSet');

  await updateItems(app, ['shirt'], { favorite: true });

  expect(multiSet.mock.calls).toEqual([[[['items/shirt', serializeRecord({ ...shirt, favorite: true })]]]]);
});
