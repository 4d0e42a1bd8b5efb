import { useCallback } from 'react';

import { STRINGS } from '@/constants/strings';
import type { Translation } from '@/domain/translation';
import { showNotice } from '@/services/notices';

import { useHistory } from './useStores';

/** Returns a handler that calls `removeRecord`, then shows `message` with an Undo action. */
export function useUndoableRemoval(
  removeRecord: (id: string) => Promise<boolean>,
  message: string,
): (record: Translation) => void {
  const restoreRecord = useHistory((state) => state.restoreRecord);
  return useCallback(
    (record) => {
      void removeRecord(record.id).then((isRemoved) => {
        if (!isRemoved) return;
        showNotice(message, {
          label: STRINGS.list.undo,
          onPress: () => void restoreRecord(record),
        });
      });
    },
    [removeRecord, restoreRecord, message],
  );
}
