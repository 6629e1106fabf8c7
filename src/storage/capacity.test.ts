import { exportArchive, importArchive } from '../../dev/testing/archives';
import { buildLargeWardrobe } from '../../dev/testing/largeWardrobe';
import { createTestApp, restartTestApp } from '../../dev/testing/testApp';

/** AsyncStorage's default on Android is 6 MB; app.config.ts raises it. */
const DATABASE_SIZE_BYTES = 64 * 1024 ** 2;
const CURSOR_WINDOW_BYTES = 2 * 1024 ** 2;
/** AsyncStorage reads this many keys in one query, which is SQLite's variable limit. */
const KEYS_PER_QUERY = 999;
/** Covers SQLite's key index and partly filled pages. */
const DATABASE_OVERHEAD_FACTOR = 2;

const sumNumbers = (numbers) => numbers.reduce((sum, number) => sum + number, 0);

describe('3,000 items, 1,000 outfits and five years of wear records', () => {
  let app;
  let rowSizes;

  beforeAll(async () => {
    app = await createTestApp(buildLargeWardrobe({ itemCount: 3000, outfitCount: 1000, wearDayCount: 1826 }));
    rowSizes = [...app.services.storage.rows].map(([key, value]) => Buffer.byteLength(key + value));
  });

  it("fit Android's database", () => {
    expect(sumNumbers(rowSizes) * DATABASE_OVERHEAD_FACTOR).toBeLessThan(DATABASE_SIZE_BYTES);
  });

  it('fit the cursor window in every query', () => {
    const largestRowSizes = [...rowSizes].sort((first, second) => second - first).slice(0, KEYS_PER_QUERY);

    expect(sumNumbers(largestRowSizes)).toBeLessThan(CURSOR_WINDOW_BYTES);
  });

  it('load completely', async () => {
    const { items, outfits, wearRecords } = (await restartTestApp(app.services)).data.getState();

    expect([items.size, outfits.size, wearRecords.size]).toEqual([3000, 1000, 1826]);
  });

  it('survive an export and import', async () => {
    const newApp = await createTestApp();
    await importArchive(newApp, await exportArchive(app));

    const { items, outfits, wearRecords } = newApp.data.getState();
    expect([items.size, outfits.size, wearRecords.size]).toEqual([3000, 1000, 1826]);
    expect(newApp.services.images.files.size).toBe(9000);
  });
});
