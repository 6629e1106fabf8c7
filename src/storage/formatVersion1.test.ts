// The fixtures stand for data on users' phones. When a test here fails, add a migration; never regenerate them.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createFakeServices } from '../../dev/fakes/fakeServices';
import { importArchive } from '../../dev/testing/archives';
import storedRows from '../../dev/testing/fixtures/format-1/stored-data.json';
import { TEST_NOW } from '../../dev/testing/records';
import { createTestApp, restartTestApp } from '../../dev/testing/testApp';
import { getReferencedImagePaths } from '../domain/maintenance';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../dev/testing/fixtures/format-1');

function loadStoredFixture() {
  const services = createFakeServices(TEST_NOW);
  Object.entries(storedRows).forEach(([key, row]) => services.storage.rows.set(key, JSON.stringify(row)));
  return restartTestApp(services);
}

it.each(Object.entries(storedRows))('loads the stored record %s', async (key, { record }) => {
  const [name, recordKey] = key.split('/');
  const value = (await loadStoredFixture()).data.getState()[name];

  expect(recordKey ? value.get(recordKey) : value).toMatchObject(record);
});

// export-zip64.zip is export.zip unzipped, then zipped again by Info-ZIP with `zip -r -fz`.
it.each(['export.zip', 'export-zip64.zip'])('imports %s', async (fileName) => {
  const { items, outfits, wearRecords, plannedOutfits, dailySuggestions, settings } = (
    await loadStoredFixture()
  ).data.getState();
  const app = await createTestApp();

  await importArchive(app, new Uint8Array(readFileSync(path.join(FIXTURE_DIRECTORY, fileName))));

  expect(app.data.getState()).toMatchObject({
    items,
    outfits,
    wearRecords,
    plannedOutfits,
    dailySuggestions,
    settings,
  });
  expect(new Set(app.services.images.files.keys())).toEqual(getReferencedImagePaths(app.data.getState()));
  expect(app.services.images.files.size).toBe(8);
});
