import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/clock';
import { useOnline } from '../../hooks/connection';
import { useTimeText } from '../../hooks/timeText';
import { Notice } from './Notice';
import { Failure, Waiting } from './States';
import { Text } from './Text';

function Age({ query, online }) {
  const { t } = useTranslation();
  const { ago } = useTimeText();
  // A query's times are by the device's own clock, which may be wrong.
  const readAt = useNow().getTime() - (Date.now() - query.dataUpdatedAt);
  const text = t('common.failure.stale', { ago: ago(readAt) });
  // Offline, the connection bar above already has the warning and leads to the retry.
  if (!online)
    return (
      <Text variant="caption" align="center">
        {text}
      </Text>
    );
  return (
    <Notice icon="time" action={{ label: t('common.retry'), busy: query.isFetching, onPress: query.refetch }}>
      {text}
    </Notice>
  );
}

/** Says how old a query's data is, when it could not be brought up to date. */
export function Staleness({ query }) {
  const online = useOnline();
  return query.data !== undefined && (query.isError || !online) ? (
    <Age query={query} online={online} />
  ) : null;
}

/** What stands in for a query that has no data yet: never a zero or an empty list. */
export function NotLoaded({ query, compact }) {
  if (!query.isError) return <Waiting compact={compact} />;
  return <Failure compact={compact} error={query.error} busy={query.isFetching} onRetry={query.refetch} />;
}

/** Renders `children(data)` once a query has data, and its loading, failed and stale states. */
export function Loaded({ query, compact, children }) {
  if (query.data === undefined) return <NotLoaded query={query} compact={compact} />;
  return (
    <>
      {!compact && <Staleness query={query} />}
      {children(query.data)}
    </>
  );
}
