import { type ReactNode, useCallback, useMemo } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenMessage } from '@/components/ScreenMessage';
import { TranslationList } from '@/components/TranslationList/TranslationList';
import { STRINGS } from '@/constants/strings';
import { selectHistoryItems } from '@/domain/history';
import type { Translation } from '@/domain/translation';
import { useHistory } from '@/hooks/useStores';
import { useUndoableRemoval } from '@/hooks/useUndoableRemoval';

import { ClearAllButton } from './ClearAllButton';
import { HistoryOffBanner } from './HistoryOffBanner';

export function HistoryScreen(): ReactNode {
  const allRecords = useHistory((state) => state.records);
  const toggleFavorite = useHistory((state) => state.toggleFavorite);
  const removeFromHistory = useHistory((state) => state.removeFromHistory);
  const records = useMemo(() => selectHistoryItems(allRecords), [allRecords]);
  const deleteRecord = useUndoableRemoval(removeFromHistory, STRINGS.history.deleted);
  const toggleStar = useCallback(
    ({ id }: Translation) => void toggleFavorite(id),
    [toggleFavorite],
  );

  return (
    <Screen title={STRINGS.tabs.History} action={records.length > 0 && <ClearAllButton />}>
      <HistoryOffBanner />
      <TranslationList
        records={records}
        removeLabel={STRINGS.history.delete}
        onRemove={deleteRecord}
        onToggleFavorite={toggleStar}
        emptyState={
          <ScreenMessage title={STRINGS.history.emptyTitle} body={STRINGS.history.emptyBody} />
        }
      />
    </Screen>
  );
}
