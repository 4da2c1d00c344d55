import { memo, useState } from 'react';
import { FlatList, View } from 'react-native';
import { makeStyles } from '../../theme';
import { Stack } from './Layout';
import { RowSlice } from './Panel';
import { Section } from './Section';

// In screen heights. Most lists are scanned or searched and never scrolled, and each search replaces every
// mounted row, so the window stays small while the list is at its top.
const WINDOW_SIZE_AT_TOP = 2;
const WINDOW_SIZE_SCROLLED = 7;

const Cell = memo(function Cell({ row, renderRow, first, last, apart, heading, headingNote }) {
  const styles = useStyles();
  return (
    <View style={(apart || last) && styles.spaced}>
      {heading !== undefined && <Section title={heading} note={headingNote} />}
      {apart ? (
        renderRow(row)
      ) : (
        <RowSlice first={first} last={last}>
          {renderRow(row)}
        </RowSlice>
      )}
    </View>
  );
});

/**
 * A list that mounts only the `rows` near the viewport. It goes in `<Screen scroll={false}>`.
 *
 * - A row renders again only when it or `renderRow` changes.
 * - Rows share a card, unless `apart` says that each is a Panel of its own.
 * - `headingOf(row)` starts a new section wherever its result changes; `headingNote` goes beside each.
 * - Other props are FlatList's.
 */
export function WindowedList({
  rows,
  renderRow,
  keyOf = (row) => row.id,
  header,
  footer,
  apart,
  headingOf,
  headingNote,
  listRef,
  ...flatListProps
}) {
  const styles = useStyles();
  const [isScrolled, setIsScrolled] = useState(false);

  const startsGroup = (index) =>
    index === 0 || index === rows.length || headingOf?.(rows[index]) !== headingOf?.(rows[index - 1]);

  function renderCell({ item, index }) {
    const first = startsGroup(index);
    return (
      <Cell
        row={item}
        renderRow={renderRow}
        first={first}
        last={startsGroup(index + 1)}
        apart={apart}
        heading={first ? headingOf?.(item) : undefined}
        headingNote={headingNote}
      />
    );
  }

  return (
    <FlatList
      {...flatListProps}
      ref={listRef}
      data={rows}
      keyExtractor={(row, index) => String(keyOf(row, index))}
      renderItem={renderCell}
      ListHeaderComponent={<Stack style={Boolean(header) && styles.spaced}>{header}</Stack>}
      ListFooterComponent={<Stack>{footer}</Stack>}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      windowSize={isScrolled ? WINDOW_SIZE_SCROLLED : WINDOW_SIZE_AT_TOP}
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
