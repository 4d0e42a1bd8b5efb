import { REQUEST_ERROR_MESSAGES } from '../../src/constants/errorMessages';
import { captureState, type Preview } from './fixtures';

const SENTENCE = 'बाज़ार कैसे जाना है?';
const OVERLONG_TEXT = 'भारत एक विशाल देश है और यहाँ अनेक भाषाएँ बोली जाती हैं। '.repeat(110);

/** One code for each message that a failed translation can show. */
const ERROR_CODES = [
  'invalid_request',
  'not_found',
  'payload_too_large',
  'text_too_long',
  'unsupported_language',
  'rate_limited',
  'internal_error',
  'model_unavailable',
] as const;

async function launchAndTranslate(preview: Preview, options?: Parameters<Preview['launchApp']>[0]) {
  await preview.launchApp(options);
  await preview.submitText(SENTENCE);
}

async function launchAndPaste(preview: Preview, text: string) {
  await preview.launchApp();
  await preview.page.evaluate((value) => navigator.clipboard.writeText(value), text);
  await preview.tapButton('Paste');
}

captureState('translate-empty', 'What shall we say?', (preview) => preview.launchApp());

captureState('translate-typing', '12/5000', async (preview) => {
  await preview.launchApp();
  await preview.typeText('एक चाय दीजिए');
});

captureState('translate-suggestions', 'પાનું', async (preview) => {
  await preview.launchApp({ settings: { direction: 'gu-hi' } });
  await preview.typeText('मने पानि ');
});

captureState('translate-paste', '20/5000', (preview) => launchAndPaste(preview, SENTENCE));

captureState('translate-paste-trimmed', 'Trimmed to 5000 characters', (preview) =>
  launchAndPaste(preview, OVERLONG_TEXT),
);

captureState('translate-copied', 'Copied', async (preview) => {
  await launchAndPaste(preview, SENTENCE);
  await preview.tapButton('Copy text');
});

captureState('translate-other-script', 'Translate from Gujarati', (preview) =>
  launchAndPaste(preview, 'તમારું નામ શું છે?'),
);

captureState('translate-offline', 'No connection', async (preview) => {
  await launchAndPaste(preview, SENTENCE);
  await preview.page.context().setOffline(true);
});

captureState('translate-translating', 'Translating…', (preview) =>
  launchAndTranslate(preview, { behavior: { delayMs: Infinity } }),
);

captureState('result', 'બજાર કેવી રીતે જવું?', async (preview) => {
  await launchAndTranslate(preview);
  await preview.tapButton('Add to favorites');
});

captureState('result-speaking', 'Stop', async (preview) => {
  await preview.launchApp({ settings: { direction: 'gu-hi' } });
  await preview.submitText('તમારું નામ શું છે?');
  await preview.tapButton('Listen');
});

captureState('result-long', 'Pronunciation', async (preview) => {
  await launchAndPaste(preview, OVERLONG_TEXT.slice(0, 5000));
  await preview.tapButton('Translate');
});

captureState('result-history-off', 'Listen', (preview) =>
  launchAndTranslate(preview, { settings: { historyEnabled: false } }),
);

captureState('result-missing-voice', 'No Gujarati voice', async (preview) => {
  await launchAndTranslate(preview, { voices: 'hi' });
  await preview.tapButton('Listen');
});

for (const errorCode of ERROR_CODES) {
  captureState(`error-${errorCode}`, REQUEST_ERROR_MESSAGES[errorCode], async (preview) => {
    await preview.launchApp({ behavior: { errorCode } });
    await preview.submitText(errorCode === 'unsupported_language' ? 'Good morning' : SENTENCE);
  });
}

captureState('error-timeout', REQUEST_ERROR_MESSAGES.timeout, async (preview) => {
  await launchAndTranslate(preview, { behavior: { delayMs: Infinity } });
});

captureState('error-network', REQUEST_ERROR_MESSAGES.network_error, async (preview) => {
  await preview.launchApp();
  await preview.page.evaluate(() => {
    fakeApi.translateText = () => Promise.reject(new TypeError('Failed to fetch'));
  });
  await preview.submitText(SENTENCE);
});

captureState('crash', 'Restart Mitthu', async (preview) => {
  await preview.launchApp();
  // Rendering an output that is not a string throws.
  await preview.page.evaluate(() => Object.assign(fakeApi, { translateText: async () => null }));
  await preview.submitText(SENTENCE);
});
