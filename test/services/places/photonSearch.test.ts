import { once } from 'node:events';
import { createServer } from 'node:http';
import { runInThisContext } from 'node:vm';

import {
  createConfiguredGeocoder,
  createPhotonSearch,
} from '@/services/places/photonSearch.service';

const STADIUM_FEATURE = {
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [13.2395, 52.5147] },
  properties: {
    name: 'Olympic Stadium',
    street: 'Olympischer Platz',
    housenumber: '3',
    postcode: '14053',
    city: 'Berlin',
    state: 'Berlin',
    country: 'Germany',
    osm_id: 38862723,
  },
};

const handleRequest = jest.fn();
const server = createServer(handleRequest);
let serverUrl;

function respondWith(status, body) {
  handleRequest.mockImplementation((_request, response) => response.writeHead(status).end(body));
}

function respondWithFeatures(features) {
  respondWith(200, JSON.stringify({ type: 'FeatureCollection', features }));
}

beforeAll(async () => {
  // The preset's fetch needs a native module, so these tests use Node's.
  globalThis.fetch = runInThisContext('fetch');
  await once(server.listen(0, '127.0.0.1'), 'listening');
  serverUrl = `http://127.0.0.1:${server.address().port}`;
});

afterEach(() => handleRequest.mockReset());

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

describe('createPhotonSearch', () => {
  it('returns the name, position and address of each result', async () => {
    respondWithFeatures([STADIUM_FEATURE]);

    expect(await createPhotonSearch(serverUrl).search('stadium')).toEqual([
      {
        name: 'Olympic Stadium',
        lat: 52.5147,
        lng: 13.2395,
        address: 'Olympischer Platz 3, 14053 Berlin, Germany',
      },
    ]);
  });

  it('names a house by its street and number', async () => {
    respondWithFeatures([
      { ...STADIUM_FEATURE, properties: { street: 'Mill Road', housenumber: '4' } },
    ]);

    expect(await createPhotonSearch(serverUrl).search('mill')).toMatchObject([
      { name: 'Mill Road 4' },
    ]);
  });

  it('sends the query as the only parameter', async () => {
    respondWithFeatures([]);

    await createPhotonSearch(`${serverUrl}/`).search('A&lat=1 #2');

    expect(handleRequest.mock.calls[0][0].url).toBe('/api?q=A%26lat%3D1%20%232');
  });

  it('returns no places for an empty result', async () => {
    respondWithFeatures([]);

    expect(await createPhotonSearch(serverUrl).search('nowhere')).toEqual([]);
  });

  it.each([
    ['HTML', '<html>', 'SyntaxError'],
    ['JSON without features', '{}', 'ZodError'],
    [
      'a latitude out of range',
      '{"features":[{"geometry":{"coordinates":[0,91]},"properties":{}}]}',
      'ZodError',
    ],
  ])('rejects %s', async (_case, body, expectedErrorName) => {
    respondWith(200, body);

    await expect(createPhotonSearch(serverUrl).search('gym')).rejects.toHaveProperty(
      'name',
      expectedErrorName,
    );
  });

  it.each([429, 500])('rejects status %i', async (status) => {
    respondWith(status, '{"features":[]}');

    await expect(createPhotonSearch(serverUrl).search('gym')).rejects.toThrow(`status ${status}`);
  });

  it('times out when the server does not respond', async () => {
    await expect(createPhotonSearch(serverUrl, 50).search('gym')).rejects.toHaveProperty(
      'name',
      'AbortError',
    );
  });

  it('times out when the body does not end', async () => {
    handleRequest.mockImplementation((_request, response) => response.writeHead(200).write('{'));

    await expect(createPhotonSearch(serverUrl, 100).search('gym')).rejects.toHaveProperty(
      'name',
      'AbortError',
    );
  });
});

describe('createConfiguredGeocoder', () => {
  afterEach(() => {
    delete process.env.EXPO_PUBLIC_GEOCODER_URL;
  });

  it('has no default host', () => {
    expect(createConfiguredGeocoder()).toBeNull();
  });

  it('calls the server in EXPO_PUBLIC_GEOCODER_URL', async () => {
    process.env.EXPO_PUBLIC_GEOCODER_URL = serverUrl;
    respondWithFeatures([STADIUM_FEATURE]);

    expect(await createConfiguredGeocoder().search('stadium')).toHaveLength(1);
  });
});
