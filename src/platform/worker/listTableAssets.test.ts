import { listTableAssets } from './listTableAssets';

jest.mock('../../../generated/tableAssets', () => ({
  TABLE_ASSETS: {
    2: [{ name: 'two', byteCount: 1, assetModule: 20 }],
    3: [{ name: 'three', byteCount: 1, assetModule: 30 }],
    4: [{ name: 'four', byteCount: 1, assetModule: 40 }],
  },
}));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (id) => ({
      downloadAsync: async () => ({ uri: `resource_${id}`, localUri: `file:///cache/${id}.table` }),
    }),
  },
}));

afterEach(() => jest.restoreAllMocks());

test('the 4x4 also needs the 3x3 tables', () => {
  expect(listTableAssets(4).map(({ name }) => name)).toEqual(['three', 'four']);
});

test('reads the downloaded file, because fetch cannot read an Android resource', async () => {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (uri) => new Response(`text of ${uri}`));
  expect(await listTableAssets(2)[0].readText()).toBe('text of file:///cache/20.table');
});

test('rejects the 404 response that fetch gives for a missing file', async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('Not found', { status: 404 }));
  await expect(listTableAssets(2)[0].readText()).rejects.toThrow('status 404');
});
