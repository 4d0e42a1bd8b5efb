import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenMessage } from '@/components/ScreenMessage';
import { STRINGS } from '@/constants/strings';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      <ScreenMessage title={STRINGS.crash.title} body={STRINGS.crash.body}>
        <Button
          isLarge
          variant="filled"
          icon="refresh"
          label={STRINGS.crash.restart}
          onPress={resetErrorBoundary}
        />
      </ScreenMessage>
    </Screen>
  );
}
