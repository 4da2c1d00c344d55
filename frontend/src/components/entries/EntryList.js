import { foldEntries } from '@twinlatch/rules';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/clock';
import { useRecentEntries } from '../../hooks/entries';
import { useTimeText } from '../../hooks/timeText';
import { Loaded, Message, QueryList, RowGroup } from '../common';
import { EntryRow } from './EntryRow';

const RECENT_LINES = 4;

const noEntries = (t) => ({
  icon: 'time',
  title: t('activity.emptyTitle'),
  message: t('activity.emptyMessage'),
});

/** What a list with this filter is about, for an EntryRow. */
export const subjectOf = ({ compartmentId, patientId }) =>
  (compartmentId && 'compartment') || (patientId && 'patient');

/** A paged `query` of ledger rows, under the days on which they were written. Other props are a QueryList's. */
export function EntryList({ query, about, ...list }) {
  const { t } = useTranslation();
  const { dayName, dayOf } = useTimeText();
  const { data, hasNextPage } = query;
  const lines = useMemo(() => {
    const folded =
      data && foldEntries(data).map((line) => ({ ...line, day: dayOf(line.created_at ?? line.occurred_at) }));
    // The rest of the last operation's rows may be on the next page.
    const whole = folded?.filter((line) => line.client_id !== data.at(-1).client_id);
    return hasNextPage && whole?.length ? whole : folded;
  }, [data, hasNextPage, dayOf]);
  return (
    <QueryList
      query={query}
      rows={lines}
      headingOf={(line) => dayName(line.day)}
      headingNote={about === 'compartment' && t('activity.changeAndBalance')}
      renderRow={(line) => <EntryRow line={line} about={about} />}
      empty={noEntries(t)}
      {...list}
    />
  );
}

/** Ledger rows in one card, as at `most` so many lines. */
export const EntryGroup = memo(function EntryGroup({ entries, about, most }) {
  // Renders again at midnight, when a row's time gains "Yesterday".
  useToday();
  return (
    <RowGroup>
      {foldEntries(entries)
        .slice(0, most)
        .map((line) => (
          <EntryRow key={line.id} dated line={line} about={about} />
        ))}
    </RowGroup>
  );
});

/** The first few lines of a `query` of recent entries, with its loading, failed and empty states. */
export function LatestEntries({ query, about }) {
  const { t } = useTranslation();
  return (
    <Loaded compact query={query}>
      {(entries) =>
        entries.length ? (
          <EntryGroup entries={entries} about={about} most={RECENT_LINES} />
        ) : (
          <Message compact {...noEntries(t)} />
        )
      }
    </Loaded>
  );
}

/** The latest lines of a `compartmentId` or a `patientId`. */
export function RecentEntries(filter) {
  return <LatestEntries query={useRecentEntries(filter)} about={subjectOf(filter)} />;
}
