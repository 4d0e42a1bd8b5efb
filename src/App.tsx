import { type ReactNode, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { MissingVoiceDialog } from '@/components/MissingVoiceDialog';
import { NoticeHost } from '@/components/NoticeHost';
import { ThemeProvider } from '@/components/ThemeProvider';
import { ServicesContext } from '@/hooks/useServices';
import { useStartup } from '@/hooks/useStartup';
import { StoresContext } from '@/hooks/useStores';
import { TabNavigator } from '@/navigation/TabNavigator';
import { CrashScreen } from '@/screens/Crash/CrashScreen';
import type { Services } from '@/services/services';
import { createStores } from '@/stores/stores';

function AppContent({ onRestart }: { onRestart: () => void }): ReactNode {
  const isReady = useStartup();
  if (!isReady) return null;
  return (
    <ThemeProvider>
      <ErrorBoundary FallbackComponent={CrashScreen} onReset={onRestart}>
        <TabNavigator />
        <MissingVoiceDialog />
        <NoticeHost />
      </ErrorBoundary>
    </ThemeProvider>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const [stores, setStores] = useState(() => createStores(services));

  /** Discards the state in memory, which may have caused the crash, and reloads the stored data. */
  function restartApp(): void {
    stores.speech.getState().stopSpeech();
    void stores.voiceInput.getState().endVoiceInput();
    setStores(createStores(services));
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoresContext value={stores}>
              <AppContent onRestart={restartApp} />
            </StoresContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
