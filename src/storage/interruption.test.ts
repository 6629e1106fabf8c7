import { buildPhoto } from '../../dev/fakes/fakePhotoService';
import { exportArchive, importArchive } from '../../dev/testing/archives';
import { buildItem, buildOutfit, TEST_TODAY, TEST_TOMORROW } from '../../dev/testing/records';
import { createTestApp, restartTestApp } from '../../dev/testing/testApp';
import { injectWriteFault } from '../../dev/testing/writeFaults';
import { getReferencedImagePaths } from '../domain/maintenance';
import { analyzeItem } from '../stores/analyzeItem';
import { addDraft, saveDrafts } from '../stores/draftActions';
import { deleteItems } from '../stores/itemActions';
import { saveItemChanges } from '../stores/itemEditActions';

let archiveBytes;

beforeAll(async () => {
  const source = await createTestApp({
    items: [buildItem('dress', 'dress'), buildItem('heels', 'heels')],
    outfits: [buildOutfit('party', ['dress', 'heels'])],
    wearRecords: [{ date: TEST_TODAY, outfits: [{ outfitId: 'party', itemIds: ['dress', 'heels'] }] }],
    plannedOutfits: [{ date: TEST_TODAY, outfitId: 'party' }],
  });
  archiveBytes = await exportArchive(source);
});

function createClosetApp() {
  return createTestApp({
    items: [buildItem('shirt', 'shirt'), buildItem('jeans', 'jeans'), buildItem('boots', 'boots')],
    outfits: [buildOutfit('full', ['shirt', 'jeans', 'boots']), buildOutfit('pair', ['shirt', 'jeans'])],
    plannedOutfits: [{ date: TEST_TOMORROW, outfitId: 'pair' }],
  });
}

async function addItem(app) {
  const draftId = await addDraft(app, buildPhoto('coat.jpg'));
  await analyzeItem(app, app.data.getState().drafts.get(draftId), {});
  await saveDrafts(app, [draftId]);
}

const editShirt = (photoEdits) => (app) =>
  saveItemChanges(app, 'shirt', { fieldEdits: [{ brand: 'Edited' }], photoEdits });

const OPERATIONS = [
  { name: 'add', runOperation: addItem },
  { name: 'edit with a rotation', runOperation: editShirt({ rotation: 90 }) },
  { name: 'edit with a new photo', runOperation: editShirt({ replacement: buildPhoto('new.jpg') }) },
  { name: 'delete', runOperation: (app) => deleteItems(app, ['shirt']), deletedItemId: 'shirt' },
  { name: 'import', runOperation: (app) => importArchive(app, archiveBytes) },
];

function expectConsistency(app) {
  const data = app.data.getState();
  const { files } = app.services.images;
  expect(app.session.getState()).toMatchObject({ loadStatus: 'ready', quarantinedRecordCount: 0 });
  expect([...data.items.keys()]).toEqual(
    expect.arrayContaining([...data.outfits.values()].flatMap((outfit) => outfit.itemIds)),
  );
  expect([...data.plannedOutfits.values()].filter((plan) => !data.outfits.has(plan.outfitId))).toEqual([]);
  expect([...data.drafts.keys()].filter((id) => data.items.has(id))).toEqual([]);
  expect(new Set(files.keys())).toEqual(getReferencedImagePaths(data));
  expect([...files].filter(([, bytes]) => bytes.length === 0)).toEqual([]);
}

/** Runs the operation once for each of its writes, with that write failing, and yields the app afterwards. */
async function* interruptEachWrite(runOperation, faultKind) {
  for (let writeIndex = 0; ; writeIndex += 1) {
    const app = await createClosetApp();
    const fault = injectWriteFault(app.services, faultKind, writeIndex);
    await runOperation(app).catch((error) => expect(error.message).toContain('injected'));
    fault.remove();
    if (!fault.hasTriggered()) {
      expect(writeIndex).toBeGreaterThan(3);
      return;
    }
    yield app;
  }
}

describe.each(OPERATIONS)('$name', ({ runOperation, deletedItemId }) => {
  it('loses no item and leaves no dangling reference or orphan when the process dies at any write', async () => {
    const expectedItemIds = ['shirt', 'jeans', 'boots'].filter((id) => id !== deletedItemId);
    for await (const app of interruptEachWrite(runOperation, 'kill')) {
      const restartedApp = await restartTestApp(app.services);

      expect([...restartedApp.data.getState().items.keys()]).toEqual(expect.arrayContaining(expectedItemIds));
      expectConsistency(restartedApp);
    }
  });

  it('keeps memory equal to storage when any one write fails', async () => {
    for await (const app of interruptEachWrite(runOperation, 'error')) {
      const restartedApp = await restartTestApp(app.services);

      expect(restartedApp.data.getState()).toEqual(app.data.getState());
      expectConsistency(restartedApp);
    }
  });
});

it('completes an interrupted import when it is repeated', async () => {
  const expectedApp = await createClosetApp();
  await importArchive(expectedApp, archiveBytes);

  for await (const app of interruptEachWrite((testApp) => importArchive(testApp, archiveBytes), 'kill')) {
    const restartedApp = await restartTestApp(app.services);
    await importArchive(restartedApp, archiveBytes);

    expect(restartedApp.data.getState()).toEqual(expectedApp.data.getState());
    expect(app.services.images.files).toEqual(expectedApp.services.images.files);
  }
});
