import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { STRINGS } from '@/constants/strings';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      <EmptyState title={STRINGS.crash.title} body={STRINGS.crash.body}>
        <Button
          isLarge
          variant="filled"
          icon="refresh"
          label={STRINGS.crash.restart}
          onPress={resetErrorBoundary}
        />
      </EmptyState>
    </Screen>
  );
}
