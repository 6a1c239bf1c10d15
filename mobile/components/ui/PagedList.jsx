import { FlashList } from '@shopify/flash-list';
import { useContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { COLORS, RADIUS, SPACE } from '../../constants/theme';
import { ContentWidthContext } from './ContentWidthContext';
import Divider from './Divider';
import GridSkeleton from './GridSkeleton';
import ListSkeleton from './ListSkeleton';
import { loadNextPage } from './loadNextPage';
import PagedListFooter from './PagedListFooter';
import QueryView from './QueryView';
import { useRefreshControl } from './useRefreshControl';

const GUTTER = SPACE.md;
const MIN_COLUMN_WIDTH = 190;
// FlashList's default on phones. On web it is twice that, and each row drawn ahead loads its photos.
const DRAW_DISTANCE = 250;
const NO_ITEMS = [];

const getItemId = (item) => item.id;

/**
 * `query` is a TanStack query, infinite or not, whose `data` is the flat array of items.
 * `grid` lays the items out in responsive columns; `grouped` joins the rows into one card.
 */
export default function PagedList({
  query,
  renderItem,
  header,
  footer,
  empty = null,
  skeleton,
  grid,
  grouped,
  onRefresh = query.refetch,
  ...props
}) {
  const width = Math.min(useWindowDimensions().width, useContext(ContentWidthContext));
  const columnCount = grid ? Math.max(2, Math.floor(width / MIN_COLUMN_WIDTH)) : 1;
  const refreshControl = useRefreshControl(onRefresh);
  const items = query.data ?? NO_ITEMS;
  const defaultSkeleton = grid ? <GridSkeleton columnCount={columnCount} /> : <ListSkeleton />;

  function renderCell(info) {
    if (!grouped) return <View style={styles.cell}>{renderItem(info)}</View>;
    const isFirst = info.index === 0;
    const isLast = info.index === items.length - 1;
    return (
      <View style={[styles.groupedRow, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        {renderItem(info)}
        {!isLast && <Divider />}
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderCell}
      keyExtractor={getItemId}
      numColumns={columnCount}
      drawDistance={DRAW_DISTANCE}
      ListHeaderComponent={header ? <View style={styles.section}>{header}</View> : null}
      ListEmptyComponent={
        <View style={styles.section}>
          <QueryView query={query} skeleton={skeleton ?? defaultSkeleton} empty={empty} />
        </View>
      }
      ListFooterComponent={
        <>
          <PagedListFooter query={query} />
          {footer ? <View style={styles.section}>{footer}</View> : null}
        </>
      }
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={0.5}
      refreshControl={refreshControl}
      // When enabled, an item inserted at index 0 stays above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Each cell adds half a gutter on both sides, so that all columns have the same width.
  content: {
    paddingHorizontal: SPACE.lg - GUTTER / 2,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.xs,
  },
  cell: { flexGrow: 1, paddingHorizontal: GUTTER / 2, paddingBottom: GUTTER },
  section: { gap: GUTTER, paddingHorizontal: GUTTER / 2, paddingBottom: GUTTER },
  groupedRow: {
    marginHorizontal: GUTTER / 2,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    backgroundColor: COLORS.surface,
  },
  firstRow: {
    paddingTop: SPACE.sm,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    marginBottom: GUTTER,
    paddingBottom: SPACE.sm,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
