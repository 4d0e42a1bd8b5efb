import type { ReactNode } from 'react';

import type { IconName } from '@/components/Icon';
import { IconMessage } from '@/components/IconMessage';
import {
  REQUEST_ERROR_MESSAGES,
  TRANSCRIPTION_FAILED_TITLE,
  VOICE_ERROR_MESSAGES,
} from '@/constants/errorMessages';
import { STRINGS } from '@/constants/strings';
import { useServices } from '@/hooks/useServices';
import { useVoiceInput } from '@/hooks/useStores';
import { notifyOnFailure } from '@/services/notices';
import type { VoiceErrorCode } from '@/stores/voiceInputStore';

import { type SheetActions, SheetContent } from './SheetContent';

function hasVoiceMessage(code: VoiceErrorCode): code is keyof typeof VOICE_ERROR_MESSAGES {
  return code in VOICE_ERROR_MESSAGES;
}

interface Props {
  errorCode: VoiceErrorCode;
  onRecordAgain: () => void;
}

export function VoiceError({ errorCode, onRecordAgain }: Props): ReactNode {
  const { system } = useServices();
  const transcribeRecording = useVoiceInput((state) => state.transcribeRecording);
  const endVoiceInput = useVoiceInput((state) => state.endVoiceInput);

  function openAppSettings(): void {
    void endVoiceInput();
    notifyOnFailure(system.openAppSettings(), STRINGS.notices.systemSettingsFailed);
  }

  function getRecovery(): SheetActions & { icon: IconName } {
    switch (errorCode) {
      case 'permission_denied':
        return {
          icon: 'mic-off',
          dismissLabel: STRINGS.common.notNow,
          mainAction: { label: STRINGS.listening.openSettings, onPress: openAppSettings },
        };
      case 'transcriber_not_configured':
        return { icon: 'mic-off', dismissLabel: STRINGS.common.close };
      // Sending the same recording again cannot succeed after these.
      case 'recording_failed':
      case 'recording_too_short':
      case 'empty_transcript':
      case 'unsupported_language':
      case 'invalid_audio':
      case 'audio_too_long':
      case 'payload_too_large':
        return {
          icon: errorCode === 'empty_transcript' ? 'ear' : 'alert-circle',
          mainAction: { label: STRINGS.listening.recordAgain, icon: 'mic', onPress: onRecordAgain },
        };
      default:
        return {
          icon: 'alert-circle',
          mainAction: {
            label: STRINGS.common.retry,
            icon: 'refresh',
            onPress: transcribeRecording,
          },
        };
    }
  }

  const { icon, ...actions } = getRecovery();
  const message = hasVoiceMessage(errorCode)
    ? VOICE_ERROR_MESSAGES[errorCode]
    : { title: TRANSCRIPTION_FAILED_TITLE, body: REQUEST_ERROR_MESSAGES[errorCode] };
  return (
    <SheetContent {...actions}>
      <IconMessage icon={icon} {...message} />
    </SheetContent>
  );
}
