import type { ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { Screen } from '@/components/Screen';
import { SPACING } from '@/constants/theme';
import { useRecorder } from '@/hooks/useRecorder';
import { useScrollIntoView } from '@/hooks/useScrollIntoView';
import { useIsOffline, useVoiceInput } from '@/hooks/useStores';

import { InputCard } from './InputCard';
import { LanguageBar } from './LanguageBar';
import { ListeningSheet } from './ListeningSheet/ListeningSheet';
import { OfflineBanner } from './OfflineBanner';
import { OutputArea } from './OutputArea';
import { TranslateFooter } from './TranslateFooter';

export function TranslateScreen(): ReactNode {
  const isOffline = useIsOffline();
  const recorder = useRecorder();
  const startRecording = useVoiceInput((state) => state.startRecording);
  const { scrollViewProps, scrollIntoView } = useScrollIntoView();

  function startVoiceInput(): void {
    Keyboard.dismiss();
    void startRecording(recorder);
  }

  return (
    <Screen>
      <ScrollView
        testID="translate-scroll-view"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...scrollViewProps}
      >
        {isOffline && <OfflineBanner />}
        <LanguageBar />
        <InputCard onMicrophonePress={startVoiceInput} />
        <OutputArea onCardLayout={scrollIntoView} />
      </ScrollView>
      <TranslateFooter />
      <ListeningSheet recorder={recorder} onRecordAgain={startVoiceInput} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.small,
  },
});
