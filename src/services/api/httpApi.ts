import createClient from 'openapi-fetch';

import { RequestError } from './requestError';
import { errorCodeValues, type paths } from './schema.gen';
import type { TranslateApi } from './translateApi';

/** Throws unless the request succeeded. A proxy's error page has no known code. */
function getResponseBody<Body>({ data, error }: { data?: Body; error?: { code: string } }): Body {
  if (data) return data;
  throw new RequestError(errorCodeValues.find((code) => code === error?.code) ?? 'internal_error');
}

export function createHttpApi(baseUrl: string): TranslateApi {
  const client = createClient<paths>({ baseUrl });

  return {
    async translateText(body, signal) {
      return getResponseBody(await client.POST('/translate', { body, signal })).output;
    },

    async listAlternatives(body, signal) {
      return getResponseBody(await client.POST('/alternatives', { body, signal })).items;
    },

    async transcribeAudio({ audio, lang }, signal) {
      const form = new FormData();
      form.append('lang', lang);
      form.append('audio', audio);
      // The generated type declares a binary part as a string, so the serializer supplies the form.
      const request = { body: { audio: '', lang }, bodySerializer: () => form, signal };
      return getResponseBody(await client.POST('/transcribe', request)).text;
    },
  };
}
