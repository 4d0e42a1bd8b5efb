import { requireHttpsUrl } from '@/services/api/apiUrl';
import { createHttpApi } from '@/services/api/httpApi';

const { signal } = new AbortController();
const TRANSLATE_REQUEST = { text: 'दूध', from: 'hi', to: 'gu' } as const;

function createApiWithResponse(body: string, status = 200) {
  const fetchMock = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response(body, { status }));
  return {
    api: createHttpApi('https://api.example.org'),
    getRequest: () => fetchMock.mock.lastCall?.[0] as Request,
  };
}

test('translateText posts the text as JSON and returns the output', async () => {
  const { api, getRequest } = createApiWithResponse('{"output":"દૂધ"}');
  expect(await api.translateText(TRANSLATE_REQUEST, signal)).toBe('દૂધ');
  expect(getRequest().url).toBe('https://api.example.org/translate');
  expect(await getRequest().json()).toEqual(TRANSLATE_REQUEST);
});

test('listAlternatives returns the items', async () => {
  const { api } = createApiWithResponse('{"items":["પાણી"]}');
  expect(await api.listAlternatives({ word: 'પાનિ', lang: 'gu', max: 5 }, signal)).toEqual([
    'પાણી',
  ]);
});

test('transcribeAudio posts the audio and language as multipart parts', async () => {
  const { api, getRequest } = createApiWithResponse('{"text":"दूध"}');
  expect(await api.transcribeAudio({ audio: new Blob(['samples']), lang: 'hi' }, signal)).toBe(
    'दूध',
  );
  expect(await getRequest().text()).toMatch(/name="lang"\s+hi\s.*name="audio".*samples/s);
});

test.each([
  ['a known code', '{"code":"rate_limited","message":"Too many requests"}', 'rate_limited'],
  ['an unknown code', '{"code":"added_later","message":"Unknown"}', 'internal_error'],
  ["a proxy's HTML page", '<h1>Bad Gateway</h1>', 'internal_error'],
])('an error response with %s rejects with a code that the app knows', async (_, body, code) => {
  const { api } = createApiWithResponse(body, 502);
  await expect(api.translateText(TRANSLATE_REQUEST, signal)).rejects.toMatchObject({ code });
});

test('the production API URL can be an https: URL', () => {
  expect(requireHttpsUrl('https://api.example.org')).toBe('https://api.example.org');
});

test.each([undefined, '', 'http://api.example.org', 'api.example.org'])(
  'the production API URL cannot be %j',
  (apiUrl) => {
    expect(() => requireHttpsUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL must be an https: URL');
  },
);
