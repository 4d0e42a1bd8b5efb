import type { components } from './schema.gen';

type Schemas = components['schemas'];

export type TranscribeRequest = Omit<Schemas['TranscribeRequest'], 'audio'> & { audio: Blob };

/** The server's three calls. Each rejects with a `RequestError` when the server refuses it. */
export interface TranslateApi {
  translateText(request: Schemas['TranslateRequest'], signal: AbortSignal): Promise<string>;
  listAlternatives(request: Schemas['AlternativesRequest'], signal: AbortSignal): Promise<string[]>;
  transcribeAudio(request: TranscribeRequest, signal: AbortSignal): Promise<string>;
}
