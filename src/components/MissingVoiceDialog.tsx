import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { LANGUAGES } from '@/constants/languages';
import { STRINGS } from '@/constants/strings';
import { useServices } from '@/hooks/useServices';
import { useSpeech } from '@/hooks/useStores';
import { notifyOnFailure } from '@/services/notices';

import { AppDialog, type DialogAction } from './AppDialog';

export function MissingVoiceDialog(): ReactNode {
  const { system } = useServices();
  const missingVoice = useSpeech((state) => state.missingVoice);
  const acceptHindiVoice = useSpeech((state) => state.acceptHindiVoice);
  const dismissMissingVoice = useSpeech((state) => state.dismissMissingVoice);
  if (!missingVoice) return null;

  function openSpeechSettings(): void {
    dismissMissingVoice();
    notifyOnFailure(system.openSpeechSettings(), STRINGS.notices.systemSettingsFailed);
  }

  const strings = STRINGS.missingVoice;
  const languageName = LANGUAGES[missingVoice.language].name;
  const isIos = Platform.OS === 'ios';
  const sentences = [isIos ? strings.iosAdvice(languageName) : strings.advice(languageName)];
  const actions: DialogAction[] = [];
  if (missingVoice.hasHindiVoice) {
    sentences.push(strings.hindiVoiceOffer);
    actions.push({ label: strings.useHindiVoice, onPress: acceptHindiVoice });
  }
  if (!isIos) actions.push({ label: strings.openSettings, onPress: openSpeechSettings });

  return (
    <AppDialog
      icon="volume-mute"
      title={strings.title(languageName)}
      body={sentences.join(' ')}
      actions={actions}
      dismissLabel={STRINGS.common.notNow}
      onDismiss={dismissMissingVoice}
    />
  );
}
