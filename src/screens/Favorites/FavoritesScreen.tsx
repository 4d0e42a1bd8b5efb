import { type ReactNode, useMemo } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenMessage } from '@/components/ScreenMessage';
import { TranslationList } from '@/components/TranslationList/TranslationList';
import { STRINGS } from '@/constants/strings';
import { selectFavoriteItems } from '@/domain/history';
import { useHistory } from '@/hooks/useStores';
import { useUndoableRemoval } from '@/hooks/useUndoableRemoval';

export function FavoritesScreen(): ReactNode {
  const allRecords = useHistory((state) => state.records);
  const removeFromFavorites = useHistory((state) => state.removeFromFavorites);
  const favorites = useMemo(() => selectFavoriteItems(allRecords), [allRecords]);
  const removeFavorite = useUndoableRemoval(removeFromFavorites, STRINGS.favorites.removed);

  return (
    <Screen title={STRINGS.tabs.Favorites}>
      <TranslationList
        records={favorites}
        removeLabel={STRINGS.favorites.remove}
        onRemove={removeFavorite}
        onToggleFavorite={removeFavorite}
        emptyState={
          <ScreenMessage title={STRINGS.favorites.emptyTitle} body={STRINGS.favorites.emptyBody} />
        }
      />
    </Screen>
  );
}
