import { createStore, type StoreApi } from 'zustand';

import { MAX_SUGGESTION_COUNT, REQUEST_TIMEOUT_MS } from '@/constants/limits';
import { STRINGS } from '@/constants/strings';
import {
  applyEdit,
  findEdit,
  isPaste,
  type TextEdit,
  type TextSelection,
} from '@/domain/inputEdit';
import { getDirectionFrom, type Language } from '@/domain/language';
import { findLastWord, replaceLastWord, selectSuggestions } from '@/domain/suggestions';
import { isBlank } from '@/domain/text';
import type { InputMode, Translation, TranslationResult } from '@/domain/translation';
import { transliterateText } from '@/domain/transliteration';
import { getRequestErrorCode, type RequestErrorCode } from '@/services/api/requestError';
import type { TranslateApi } from '@/services/api/translateApi';
import { copyText, readClipboardText } from '@/services/clipboard';
import { showNotice } from '@/services/notices';
import { runWithTimeout } from '@/services/timeout';

import type { HistoryStore } from './historyStore';
import { LatestOperation } from './latestOperation';
import type { NetworkStore } from './networkStore';
import { selectLanguagePair, type SettingsStore } from './settingsStore';
import type { SpeechStore } from './speechStore';

type VoiceStatus = 'recording' | 'transcribing';

interface Draft {
  inputText: string;
  inputMode: InputMode;
  status: 'idle' | VoiceStatus | 'translating' | 'done' | 'error';
  errorCode: RequestErrorCode | null;
  suggestions: string[];
  result: TranslationResult | null;
  /** The id of the record that holds `result`, once it is stored. */
  currentId: string | null;
}

export interface DraftState extends Draft {
  /** Takes the text field's new value, after a keystroke or the system's paste menu. */
  editInput: (nextText: string) => void;
  /** Inserts the clipboard over `selection`, or at the end of the input without one. */
  pasteClipboard: (selection?: TextSelection) => Promise<void>;
  copyInput: () => Promise<void>;
  replaceInput: (text: string, inputMode?: InputMode) => void;
  applySuggestion: (word: string) => void;
  /** Reverses the direction and keeps the input. */
  reverseDirection: () => void;
  /** Reverses the direction and moves the output, if there is one, into the input. */
  swapDirection: () => void;
  loadRecord: (record: Translation) => void;
  translateInput: () => Promise<void>;
  toggleResultFavorite: () => Promise<void>;
  /** Aborts the request in flight and the playback, and keeps the input and the result. */
  abortOperations: () => void;
  /** Enters a stage of voice input; null returns to the status from before voice input. */
  setVoiceStatus: (status: VoiceStatus | null) => void;
}

export type DraftStore = StoreApi<DraftState>;

interface Dependencies {
  api: TranslateApi;
  history: HistoryStore;
  network: NetworkStore;
  settings: SettingsStore;
  speech: SpeechStore;
}

/** The values of everything that is derived from the input, until a request supplies them. */
const NO_OUTPUT = {
  status: 'idle',
  errorCode: null,
  suggestions: [],
  result: null,
  currentId: null,
} satisfies Partial<Draft>;

/** Returns the status of a draft that has no operation in progress. */
function getSettledStatus({ result, errorCode }: Draft): Draft['status'] {
  if (result) return 'done';
  return errorCode ? 'error' : 'idle';
}

export function createDraftStore({
  api,
  history,
  network,
  settings,
  speech,
}: Dependencies): DraftStore {
  return createStore<DraftState>((set, get) => {
    const request = new LatestOperation();

    /** Discards the request in flight and all output, so that nothing stale stays on screen. */
    function resetOutput(changes: Partial<Draft>): void {
      request.abort();
      speech.getState().stopSpeech();
      set({ ...NO_OUTPUT, ...changes });
    }

    function commitEdit(edit: TextEdit, inputMode: InputMode): void {
      const { text, isTrimmed } = applyEdit(edit);
      resetOutput({ inputText: text, inputMode });
      if (isTrimmed) showNotice(STRINGS.notices.trimmed);
    }

    function setSourceLanguage(sourceLang: Language): void {
      settings.getState().updateSettings({ direction: getDirectionFrom(sourceLang) });
    }

    async function loadSuggestions(lang: Language): Promise<void> {
      const word = findLastWord(get().inputText)?.word;
      if (!word || network.getState().isOffline) return;
      const signal = request.start();
      const alternatives = await runWithTimeout(
        (timeoutSignal) =>
          api.listAlternatives({ word, lang, max: MAX_SUGGESTION_COUNT }, timeoutSignal),
        REQUEST_TIMEOUT_MS,
        signal,
      ).catch(() => []);
      if (!signal.aborted) set({ suggestions: selectSuggestions(alternatives) });
    }

    async function saveResult(result: TranslationResult): Promise<string | null> {
      if (!settings.getState().values.historyEnabled) return null;
      const currentId = await history.getState().saveResult(result);
      if (get().result === result) set({ currentId });
      return currentId;
    }

    async function showResult(result: TranslationResult): Promise<void> {
      set({ status: 'done', result });
      if (settings.getState().values.autoSpeak) {
        void speech.getState().speakText(result.outputText, result.targetLang);
      }
      await saveResult(result);
    }

    return {
      ...NO_OUTPUT,
      inputText: '',
      inputMode: 'text',

      editInput(nextText) {
        const edit = findEdit(get().inputText, nextText);
        const { sourceLang } = selectLanguagePair(settings.getState());
        if (isPaste(edit)) {
          commitEdit(edit, 'paste');
        } else if (sourceLang === 'gu') {
          commitEdit({ ...edit, inserted: transliterateText(edit.inserted, sourceLang) }, 'text');
          if (edit.inserted.endsWith(' ')) void loadSuggestions(sourceLang);
        } else {
          commitEdit(edit, 'text');
        }
      },

      async pasteClipboard(selection) {
        const inserted = await readClipboardText();
        if (inserted === '') {
          showNotice(STRINGS.notices.nothingToPaste);
          return;
        }
        const { inputText } = get();
        const { start, end } = selection ?? { start: inputText.length, end: inputText.length };
        commitEdit(
          { prefix: inputText.slice(0, start), inserted, suffix: inputText.slice(end) },
          'paste',
        );
      },

      copyInput: () => copyText(get().inputText),

      replaceInput(text, inputMode = 'text') {
        commitEdit({ prefix: '', inserted: text, suffix: '' }, inputMode);
      },

      applySuggestion(word) {
        get().replaceInput(replaceLastWord(get().inputText, word));
      },

      reverseDirection() {
        setSourceLanguage(selectLanguagePair(settings.getState()).targetLang);
        resetOutput({});
      },

      swapDirection() {
        const { result, reverseDirection, replaceInput } = get();
        reverseDirection();
        if (result) replaceInput(result.outputText);
      },

      loadRecord(record) {
        const { id, sourceLang, sourceText, inputMode } = record;
        setSourceLanguage(sourceLang);
        resetOutput({
          inputText: sourceText,
          inputMode,
          status: 'done',
          result: record,
          currentId: id,
        });
      },

      async translateInput() {
        const { inputText, inputMode } = get();
        if (isBlank(inputText) || network.getState().isOffline) return;
        const sourceText = inputText.trim();
        const { sourceLang, targetLang } = selectLanguagePair(settings.getState());

        resetOutput({ status: 'translating' });
        const signal = request.start();
        try {
          const outputText = await runWithTimeout(
            (timeoutSignal) =>
              api.translateText(
                { text: sourceText, from: sourceLang, to: targetLang },
                timeoutSignal,
              ),
            REQUEST_TIMEOUT_MS,
            signal,
          );
          if (signal.aborted) return;
          await showResult({ sourceLang, targetLang, sourceText, outputText, inputMode });
        } catch (error) {
          if (!signal.aborted) set({ status: 'error', errorCode: getRequestErrorCode(error) });
        }
      },

      async toggleResultFavorite() {
        const { result, currentId } = get();
        if (!result) return;
        // The result stays on screen after its record is deleted; starring it stores it again.
        const isStored = history.getState().records.some((record) => record.id === currentId);
        const id = isStored ? currentId : await saveResult(result);
        if (id) await history.getState().toggleFavorite(id);
      },

      abortOperations() {
        request.abort();
        speech.getState().stopSpeech();
        set({ status: getSettledStatus(get()) });
      },

      setVoiceStatus(status) {
        request.abort();
        set({ status: status ?? getSettledStatus(get()) });
      },
    };
  });
}
