import { SHIRT_ANALYSIS } from '../../dev/fakes/fakeWardrobeApi';
import { buildPendingItem, expectFilesToMatchRecords } from '../../dev/testing/items';
import { buildItem, buildOutfit } from '../../dev/testing/records';
import { createTestApp, restartTestApp } from '../../dev/testing/testApp';
import { MINUTE_MS } from '../domain/dates';
import { retryAnalysis, startAnalysisQueue } from './analysisQueue';
import { saveDrafts } from './draftActions';
import { deleteItems } from './itemActions';
import { saveItemChanges } from './itemEditActions';

let app;
let api;
let stopQueue;

const flushTasks = () => jest.advanceTimersByTimeAsync(0);
const getItem = (id = 'a') => app.data.getState().items.get(id);

async function startQueue({ behavior = 'success', analysis = {}, isOnline = true, ...options } = {}) {
  app = await createTestApp({ items: [buildPendingItem('a')], ...options });
  api = Object.assign(app.services.api, { behavior, analysis: { ...SHIRT_ANALYSIS, ...analysis } });
  app.session.setState({ isOnline });
  stopQueue = startAnalysisQueue(app);
  await flushTasks();
}

async function sendResponses() {
  api.behavior = 'success';
  api.sendResponses();
  await flushTasks();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  stopQueue();
  jest.useRealTimers();
});

describe('outcomes', () => {
  it('clears a reason that describes the item before its detection', async () => {
    await startQueue({
      items: [buildPendingItem('a'), buildItem('jeans', 'jeans')],
      outfits: [buildOutfit('outfit', ['a', 'jeans'], { reason: 'Top with black jeans.' })],
    });

    expect(app.data.getState().outfits.get('outfit').reason).toBeNull();
  });

  it('stores the tags, the cut-out and a thumbnail of the cut-out', async () => {
    await startQueue();

    expect(getItem()).toMatchObject({
      aiStatus: 'done',
      type: 'shirt',
      imageCutoutPath: expect.stringMatching(/png$/),
    });
    expect(app.services.photos.renderCalls).toEqual([
      { uri: app.services.images.getUri(getItem().imageCutoutPath), format: 'png', maxEdge: 384 },
    ]);
    expectFilesToMatchRecords(app);
  });

  it('keeps the original photo when only the cut-out failed', async () => {
    await startQueue({ analysis: { cutoutPng: null } });
    expect(getItem()).toMatchObject({ aiStatus: 'done', type: 'shirt', imageCutoutPath: null });
  });

  it('keeps the cut-out when only detection failed', async () => {
    await startQueue({ analysis: { category: null } });
    expect(getItem()).toMatchObject({
      aiStatus: 'failed',
      category: null,
      imageCutoutPath: expect.any(String),
    });
  });

  it('fails the item on an error response, and completes it on Retry', async () => {
    await startQueue({ behavior: 'unavailable' });
    expect(getItem().aiStatus).toBe('failed');

    api.behavior = 'success';
    await retryAnalysis(app, 'a');
    await flushTasks();

    expect(getItem().aiStatus).toBe('done');
  });

  it('fails an item whose photo file is missing', async () => {
    await startQueue({ behavior: 'timeout', configureServices: ({ images }) => images.files.clear() });
    expect(getItem().aiStatus).toBe('failed');
  });

  it('leaves the item pending and pauses when the disk is full', async () => {
    await startQueue({
      configureServices: ({ storage }) =>
        jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('ENOSPC')),
    });

    expect(getItem().aiStatus).toBe('pending');
    expect(app.analysis.getState().pauseReason).toBe('storageFailed');
    expectFilesToMatchRecords(app);
  });
});

describe('connectivity', () => {
  it('sends nothing offline and one request on reconnect', async () => {
    await startQueue({ isOnline: false, behavior: 'deferred' });
    expect(api.analyzedPhotos).toHaveLength(0);

    for (const isOnline of [true, false, true]) app.session.setState({ isOnline });
    await sendResponses();

    expect(getItem().aiStatus).toBe('done');
    expect(api.analyzedPhotos).toHaveLength(1);
  });

  it('backs off while the server is unreachable', async () => {
    await startQueue({ behavior: 'timeout' });
    await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

    // At 0, 0.5, 1.5, 3.5, 7.5, 15.5, 30.5 and 45.5 minutes.
    expect(api.analyzedPhotos).toHaveLength(8);
    expect(getItem().aiStatus).toBe('pending');
  });

  it('ends a pause when the app returns to the foreground', async () => {
    await startQueue({ behavior: 'timeout' });

    api.behavior = 'success';
    app.session.setState({ foregroundCount: 1 });
    await flushTasks();

    expect(getItem().aiStatus).toBe('done');
  });

  it('completes after a restart during the request', async () => {
    await startQueue({ behavior: 'deferred' });
    stopQueue();
    await sendResponses();

    app = await restartTestApp(app.services);
    expect(getItem().aiStatus).toBe('pending');
    stopQueue = startAnalysisQueue(app);
    await flushTasks();

    expect(getItem().aiStatus).toBe('done');
  });
});

describe('during a request', () => {
  it('runs three requests at a time, drafts first, and each photo once', async () => {
    await startQueue({ behavior: 'deferred', drafts: ['b', 'c', 'd', 'e'].map(buildPendingItem) });
    expect([...app.analysis.getState().steps.keys()]).toEqual(['b', 'c', 'd']);

    await sendResponses();

    expect(api.analyzedPhotos.map(({ name }) => name[0])).toEqual(['b', 'c', 'd', 'e', 'a']);
  });

  it('advances the step when the upload completes', async () => {
    const analyzePhoto = jest.fn(() => new Promise(() => undefined));
    await startQueue({ configureServices: (services) => Object.assign(services.api, { analyzePhoto }) });
    expect(app.analysis.getState().steps.get('a')).toBe('removingBackground');

    analyzePhoto.mock.calls[0][1].onUploadComplete();

    expect(app.analysis.getState().steps.get('a')).toBe('detecting');
  });

  it('keeps an edit', async () => {
    await startQueue({ behavior: 'deferred' });
    await saveItemChanges(app, 'a', { fieldEdits: [{ warmth: 5, brand: 'Acme' }], photoEdits: {} });
    await sendResponses();

    expect(getItem()).toMatchObject({ aiStatus: 'done', type: 'shirt', warmth: 5, brand: 'Acme' });
    expect(api.analyzedPhotos).toHaveLength(1);
  });

  it('follows a draft into the closet', async () => {
    await startQueue({ behavior: 'deferred', items: [], drafts: [buildPendingItem('a')] });
    await saveDrafts(app, ['a']);
    await sendResponses();

    expect(getItem().aiStatus).toBe('done');
    expect(api.analyzedPhotos).toHaveLength(1);
  });

  it('does not restore a deleted item', async () => {
    await startQueue({ behavior: 'deferred' });
    api.sendResponses();
    await deleteItems(app, ['a']);
    await flushTasks();

    expect(getItem()).toBeUndefined();
    expectFilesToMatchRecords(app);
  });

  it('analyzes a rotated photo again', async () => {
    await startQueue({ behavior: 'deferred' });
    await saveItemChanges(app, 'a', { fieldEdits: [], photoEdits: { rotation: 90 } });
    await sendResponses();

    expect(api.analyzedPhotos.map(({ name }) => name)).toEqual([
      'a-original.jpg',
      getItem().imageOriginalPath,
    ]);
    expect(getItem().aiStatus).toBe('done');
    expectFilesToMatchRecords(app);
  });
});
