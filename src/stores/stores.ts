import type { Services } from '@/services/services';

import { createDraftStore, type DraftStore } from './draftStore';
import { createHistoryStore, type HistoryStore } from './historyStore';
import { createNetworkStore, type NetworkStore } from './networkStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createSpeechStore, type SpeechStore } from './speechStore';
import { createVoiceInputStore, type VoiceInputStore } from './voiceInputStore';

export interface Stores {
  draft: DraftStore;
  history: HistoryStore;
  network: NetworkStore;
  settings: SettingsStore;
  speech: SpeechStore;
  voiceInput: VoiceInputStore;
}

export function createStores({ api, recordingFiles, synthesizer }: Services): Stores {
  const history = createHistoryStore();
  const network = createNetworkStore();
  const settings = createSettingsStore();
  const speech = createSpeechStore(synthesizer, settings);
  const draft = createDraftStore({ api, history, network, settings, speech });
  const voiceInput = createVoiceInputStore({ api, recordingFiles, draft, settings });
  return { draft, history, network, settings, speech, voiceInput };
}
