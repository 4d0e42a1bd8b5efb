import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { STRINGS } from '@/constants/strings';
import { useHistory } from '@/hooks/useStores';

import { Button } from '../Button';
import { ScreenMessage } from '../ScreenMessage';
import { SearchableList, type SearchableListProps } from './SearchableList';

interface Props extends SearchableListProps {
  emptyState: ReactNode;
}

/** The list of History and Favorites, with its loading, failure and empty states. */
export function TranslationList({ emptyState, ...listProps }: Props): ReactNode {
  const loadStatus = useHistory((state) => state.loadStatus);
  const loadRecords = useHistory((state) => state.loadRecords);

  if (loadStatus === 'loading') {
    return <ActivityIndicator aria-label={STRINGS.list.loading} style={styles.spinner} />;
  }
  if (loadStatus === 'failed') {
    return (
      <ScreenMessage title={STRINGS.list.loadFailedTitle} body={STRINGS.list.loadFailedBody}>
        <Button variant="tonal" label={STRINGS.common.retry} onPress={loadRecords} />
      </ScreenMessage>
    );
  }
  return listProps.records.length === 0 ? emptyState : <SearchableList {...listProps} />;
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
