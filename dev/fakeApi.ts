import type { Language } from '@/domain/language';
import { transliterateText } from '@/domain/transliteration';
import { RequestError, type ServerErrorCode } from '@/services/api/requestError';
import type { TranslateApi } from '@/services/api/translateApi';

import { waitForDelay } from './delay';

const SPOKEN_SENTENCE = { hi: 'स्टेशन कहाँ है?', gu: 'સ્ટેશન ક્યાં છે?' };

const SENTENCES: Record<Language, string>[] = [
  SPOKEN_SENTENCE,
  { hi: 'नमस्ते, आप कैसे हैं?', gu: 'નમસ્તે, તમે કેમ છો?' },
  { hi: 'आप कैसे हैं?', gu: 'કેમ છો?' },
  { hi: 'आपका नाम क्या है?', gu: 'તમારું નામ શું છે?' },
  { hi: 'बाज़ार कैसे जाना है?', gu: 'બજાર કેવી રીતે જવું?' },
  { hi: 'यह कितने का है?', gu: 'આ કેટલાનું છે?' },
  { hi: 'मुझे पानी चाहिए', gu: 'મારે પાણી જોઈએ છે' },
  { hi: 'धन्यवाद', gu: 'આભાર' },
];

const ALTERNATIVES = new Map([
  ['નમસ', ['નમસ્તે', 'નમસ્કાર', 'નમન']],
  ['પાનિ', ['પાણી', 'પાની', 'પાન', 'પાનું', 'પાણીની']],
  ['pani', ['પાણી', 'પાની']],
]);

const SUFFIXES = ['ને', 'થી', 'માં', 'નું', 'ની'];

export interface FakeBehavior {
  /** Milliseconds before the response. Infinity makes the call time out. */
  delayMs?: number;
  /** Refuses the call with this code. */
  errorCode?: ServerErrorCode;
  /** Replaces the canned transcript. */
  transcript?: string;
}

export interface FakeApi extends TranslateApi {
  /** Applies to all later calls. An empty object restores immediate, successful responses. */
  setBehavior(behavior: FakeBehavior): void;
}

/** Returns canned output. The translation of an unknown sentence is its transliteration. */
export function createFakeApi(): FakeApi {
  let behavior: FakeBehavior = {};

  async function sendResponse<Body>(body: Body, signal: AbortSignal): Promise<Body> {
    const { delayMs, errorCode } = behavior;
    if (delayMs) await waitForDelay(delayMs, signal);
    if (errorCode) throw new RequestError(errorCode);
    return body;
  }

  return {
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },

    translateText({ text, from, to }, signal) {
      const sentence = SENTENCES.find((candidate) => candidate[from] === text);
      return sendResponse(sentence?.[to] ?? transliterateText(text, to), signal);
    },

    listAlternatives({ word, max }, signal) {
      const alternatives = ALTERNATIVES.get(word) ?? SUFFIXES.map((suffix) => word + suffix);
      return sendResponse(alternatives.slice(0, max), signal);
    },

    transcribeAudio({ lang }, signal) {
      return sendResponse(behavior.transcript ?? SPOKEN_SENTENCE[lang], signal);
    },
  };
}
