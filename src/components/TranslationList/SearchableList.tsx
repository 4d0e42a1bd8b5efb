import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { STRINGS } from '@/constants/strings';
import { SPACING } from '@/constants/theme';
import { type DatedListItem, formatDay, groupByDay } from '@/domain/dates';
import { buildSearchIndex, searchRecords } from '@/domain/search';
import type { Translation } from '@/domain/translation';
import { useDraft } from '@/hooks/useStores';
import { useToday } from '@/hooks/useToday';

import { ScreenMessage } from '../ScreenMessage';
import { SectionHeading } from '../SectionHeading';
import { SearchBox } from './SearchBox';
import { type RowActions, TranslationRow } from './TranslationRow';

/** About one row. A search keystroke can mount every drawn row, so few are drawn off screen. */
const DRAW_DISTANCE = 120;

export interface SearchableListProps extends RowActions {
  records: Translation[];
}

export function SearchableList({ records, ...rowActions }: SearchableListProps): ReactNode {
  const navigation = useNavigation();
  const loadRecord = useDraft((state) => state.loadRecord);
  const today = useToday();
  const list = useRef<FlashListRef<DatedListItem>>(null);
  const [query, setQuery] = useState('');
  const searchIndex = useMemo(() => buildSearchIndex(records), [records]);
  const items = useMemo(() => groupByDay(searchRecords(searchIndex, query)), [searchIndex, query]);

  const openRecord = useCallback(
    (record: Translation) => {
      Keyboard.dismiss();
      loadRecord(record);
      navigation.navigate('Translate');
    },
    [loadRecord, navigation],
  );

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    list.current?.scrollToTop({ animated: false });
  }

  function renderItem({ item }: { item: DatedListItem }): ReactElement {
    if (item.type === 'record') {
      return <TranslationRow record={item.record} onOpen={openRecord} {...rowActions} />;
    }
    return <SectionHeading style={styles.day}>{formatDay(item.timestamp, today)}</SectionHeading>;
  }

  return (
    <>
      <SearchBox query={query} onChange={changeQuery} />
      {items.length === 0 ? (
        <ScreenMessage title={STRINGS.list.noMatchesTitle} body={STRINGS.list.noMatchesBody} />
      ) : (
        <FlashList
          ref={list}
          data={items}
          drawDistance={DRAW_DISTANCE}
          renderItem={renderItem}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          // A new or restored record at the top must be visible, not above the scroll position.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.gap },
  day: { paddingHorizontal: SPACING.screen, paddingTop: 6, paddingBottom: 2 },
});
