import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

import { STRINGS } from '@/constants/strings';

import type { Translation } from './translation';

export type DatedListItem =
  | { type: 'day'; key: string; timestamp: number }
  | { type: 'record'; key: string; record: Translation };

/** Puts a heading item before the first record of each local calendar day. */
export function groupByDay(records: Translation[]): DatedListItem[] {
  return records.flatMap((record, index): DatedListItem[] => {
    const item: DatedListItem = { type: 'record', key: record.id, record };
    const previous = records[index - 1];
    if (previous && isSameDay(previous.createdAt, record.createdAt)) return [item];
    return [{ type: 'day', key: `day:${record.id}`, timestamp: record.createdAt }, item];
  });
}

export function formatDay(timestamp: number, now: number): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount === 0) return STRINGS.list.today;
  if (dayCount === 1) return STRINGS.list.yesterday;
  return format(timestamp, isSameYear(timestamp, now) ? 'EEEE, d MMMM' : 'd MMMM yyyy');
}

export function formatTime(timestamp: number): string {
  return format(timestamp, 'h:mm aaa');
}

/** Formats `durationMs` as m:ss. */
export function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
