import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/connection';
import { NotLoaded, Staleness } from './Loaded';
import { Notice } from './Notice';
import { Message, Waiting } from './States';
import { WindowedList } from './WindowedList';

function MoreRows({ query }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  if (!query.isFetchNextPageError) return <Waiting compact />;
  return (
    <Notice action={{ label: t('common.retry'), onPress: query.fetchNextPage }}>
      {t('common.failure.more')}
    </Notice>
  );
}

/**
 * A WindowedList with every state of its query, pull to refresh and paging.
 * `rows` defaults to the query's data, and `empty` holds the props of a Message.
 */
export function QueryList({ query, rows = query.data, header, footer, empty, ...list }) {
  const online = useOnline();
  const [pulled, setPulled] = useState(false);

  async function refresh() {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  }

  return (
    <WindowedList
      {...list}
      rows={rows}
      header={
        (header || query.isError || !online) && (
          <>
            <Staleness query={query} />
            {header}
          </>
        )
      }
      footer={
        <>
          <MoreRows query={query} />
          {footer}
        </>
      }
      ListEmptyComponent={
        query.data === undefined ? <NotLoaded query={query} /> : empty && <Message {...empty} />
      }
      onEndReached={() =>
        query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError && query.fetchNextPage()
      }
      onRefresh={refresh}
      refreshing={pulled}
    />
  );
}
