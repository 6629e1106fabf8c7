import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { SHIRT_ANALYSIS } from '../../dev/fakes/fakeWardrobeApi';
import { ServerUnreachableError } from './errors';
import { createHttpWardrobeApi } from './wardrobeApi';

// The React Native build of axios needs XMLHttpRequest, which Jest does not have.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));
// httpClient.test.ts covers the delays. Here the retries run without them.
jest.mock('./httpClient', () => ({
  createHttpClient(...parameters) {
    const client = jest.requireActual('./httpClient').createHttpClient(...parameters);
    return Object.assign(client, {
      post: (url, data, config) =>
        client.request({
          ...config,
          url,
          data,
          method: 'post',
          proxy: false,
          'axios-retry': { retryDelay: () => 0 },
        }),
    });
  },
}));

const PHOTO = { uri: 'file:///images/a.jpg', name: 'a.jpg', type: 'image/jpeg' };
const SUGGEST_REQUEST = {
  items: [{ id: 'a', category: 'top', type: 'shirt', colors: ['#1F3A5F'], warmth: 2, formality: 4 }],
  occasion: 'work',
  weather: { tempC: 8, feelsLikeC: 6, precipProb: 70, conditions: 'Rain' },
};

let server;

const replyWith = (status, body) => (response) =>
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
const dropConnection = (response) => response.destroy();

/** Serves `handlers` in order on a loopback port, and repeats the last. */
async function startServer(...handlers) {
  const requests = [];
  server = createServer(async (request, response) => {
    const requestCount = requests.push({
      url: request.url,
      headers: request.headers,
      body: await text(request),
    });
    handlers[Math.min(requestCount, handlers.length) - 1](response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const createFilePart = async ({ name, type }) => new File(['photo bytes'], name, { type });
  return {
    requests,
    api: createHttpWardrobeApi(`http://127.0.0.1:${server.address().port}`, createFilePart),
  };
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

describe('analyzePhoto', () => {
  it('posts the photo as the multipart field "photo" and returns the analysis', async () => {
    const { api, requests } = await startServer(replyWith(200, SHIRT_ANALYSIS));

    expect(await api.analyzePhoto(PHOTO)).toEqual(SHIRT_ANALYSIS);
    expect(requests[0].url).toBe('/v1/analyze');
    expect(requests[0].headers['content-type']).toMatch(/^multipart\/form-data; boundary=/);
    expect(requests[0].body).toMatch(
      /name="photo"; filename="a.jpg"\r\nContent-Type: image\/jpeg\r\n\r\nphoto bytes/,
    );
  });

  it('reports the end of the upload', async () => {
    const { api } = await startServer(replyWith(200, SHIRT_ANALYSIS));
    const onUploadComplete = jest.fn();

    await api.analyzePhoto(PHOTO, { onUploadComplete });

    expect(onUploadComplete).toHaveBeenCalled();
  });

  it('uploads the photo again after a dropped connection and a 503', async () => {
    const { api, requests } = await startServer(
      dropConnection,
      replyWith(503, {}),
      replyWith(200, SHIRT_ANALYSIS),
    );

    expect(await api.analyzePhoto(PHOTO)).toEqual(SHIRT_ANALYSIS);
    expect(requests[2].body).toContain('photo bytes');
  });

  it('rejects with ServerUnreachableError after four attempts without a response', async () => {
    const { api, requests } = await startServer(dropConnection);

    await expect(api.analyzePhoto(PHOTO)).rejects.toBeInstanceOf(ServerUnreachableError);
    expect(requests).toHaveLength(4);
  });

  it('rejects with the status of an error response', async () => {
    const { api } = await startServer(replyWith(422, { code: 'corrupt_image', message: 'Corrupt.' }));

    await expect(api.analyzePhoto(PHOTO)).rejects.toMatchObject({ response: { status: 422 } });
  });

  it('rejects a response that could not be stored', async () => {
    const { api } = await startServer(replyWith(200, { ...SHIRT_ANALYSIS, colors: ['navy'] }));

    await expect(api.analyzePhoto(PHOTO)).rejects.toMatchObject({
      issues: [{ path: [{ key: 'colors' }, { key: 0 }] }],
    });
  });

  it('does not report an abort as an unreachable server', async () => {
    const controller = new AbortController();
    const { api } = await startServer(() => controller.abort());

    await expect(api.analyzePhoto(PHOTO, { signal: controller.signal })).rejects.toMatchObject({
      code: 'ERR_CANCELED',
    });
  });
});

describe('suggestOutfit', () => {
  it('posts the request as JSON and returns the outfit', async () => {
    const suggestion = { itemIds: ['a'], reason: 'Smart and warm.' };
    const { api, requests } = await startServer(replyWith(200, suggestion));

    expect(await api.suggestOutfit(SUGGEST_REQUEST)).toEqual(suggestion);
    expect(requests[0].url).toBe('/v1/suggest');
    expect(JSON.parse(requests[0].body)).toEqual(SUGGEST_REQUEST);
  });
});
