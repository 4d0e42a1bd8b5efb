import { type ReactNode, useState } from 'react';

import { AppDialog } from '@/components/AppDialog';
import { Button } from '@/components/Button';
import { STRINGS } from '@/constants/strings';
import { useHistory } from '@/hooks/useStores';

export function ClearAllButton(): ReactNode {
  const clearHistory = useHistory((state) => state.clearHistory);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmClear(): void {
    setIsConfirming(false);
    void clearHistory();
  }

  return (
    <>
      <Button label={STRINGS.history.clearAll} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <AppDialog
          icon="trash"
          title={STRINGS.history.clearTitle}
          body={STRINGS.history.clearBody}
          actions={[{ label: STRINGS.history.clearConfirm, onPress: confirmClear }]}
          dismissLabel={STRINGS.common.cancel}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
