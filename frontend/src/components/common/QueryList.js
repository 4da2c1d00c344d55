import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useOnline } from '../../hooks/connection';
import { makeStyles } from '../../theme';
import { Stack } from './Layout';
import { NotLoaded, Staleness } from './Loaded';
import { Notice } from './Notice';
import { RowSlice } from './Panel';
import { Section } from './Section';
import { Message, Waiting } from './States';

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
 * A windowed list with every state of its query, pull to refresh and paging. It goes in `<Screen scroll={false}>`.
 *
 * - `rows` defaults to the query's data, and `empty` holds the props of a Message.
 * - Rows share a card, unless `apart` says that each is a Panel of its own.
 * - `headingOf(row)` starts a new section wherever its answer changes; `headingNote` goes beside each.
 */
export function QueryList({
  query,
  rows = query.data,
  renderRow,
  keyOf = (row) => row.id,
  header,
  footer,
  empty,
  apart,
  headingOf,
  headingNote,
  listRef,
}) {
  const styles = useStyles();
  const online = useOnline();
  const [pulled, setPulled] = useState(false);

  const startsGroup = (index) =>
    index === 0 || index === rows.length || headingOf?.(rows[index]) !== headingOf?.(rows[index - 1]);
  const renderItem = ({ item, index }) => {
    const [first, last] = [startsGroup(index), startsGroup(index + 1)];
    return (
      <View style={(apart || last) && styles.spaced}>
        {first && headingOf && <Section title={headingOf(item)} note={headingNote} />}
        {apart ? (
          renderRow(item, index)
        ) : (
          <RowSlice first={first} last={last}>
            {renderRow(item, index)}
          </RowSlice>
        )}
      </View>
    );
  };
  async function refresh() {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      keyExtractor={(row, index) => String(keyOf(row, index))}
      renderItem={renderItem}
      ListHeaderComponent={
        <Stack style={(header || query.isError || !online) && styles.spaced}>
          <Staleness query={query} />
          {header}
        </Stack>
      }
      ListEmptyComponent={
        query.data === undefined ? <NotLoaded query={query} /> : empty && <Message {...empty} />
      }
      ListFooterComponent={
        <Stack>
          <MoreRows query={query} />
          {footer}
        </Stack>
      }
      onEndReached={() =>
        query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError && query.fetchNextPage()
      }
      onRefresh={refresh}
      refreshing={pulled}
      windowSize={7}
      // Android would otherwise detach the header's camera and search field as they scroll away.
      removeClippedSubviews={false}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = makeStyles(({ space, size }) => ({
  content: { flexGrow: 1, width: '100%', maxWidth: size.column, alignSelf: 'center', padding: space.lg },
  spaced: { paddingBottom: space.md },
}));
