import { useMemo, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';
import { ADD_BUTTON_SIZE, SPACING } from '../constants/theme';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { createThemedStyles } from '../hooks/useTheme';
import { LoadingState } from './EmptyState';

interface ScrollingProps {
  /** A full-width header that scrolls with the content. */
  header?: ReactNode;
  /** Leaves room for an `AddButton` under the last row. */
  hasAddButton?: boolean;
  /** Content between the header and the rows. */
  children?: ReactNode;
}

interface ScreenListProps<Item> extends ScrollingProps {
  items: readonly Item[];
  /** Memoize it, or return a memoized component, so that an unchanged row does not render again. */
  renderItem: (item: Item) => ReactNode;
  emptyState?: ReactNode;
  /** `items` is not the final list. Shows a spinner after the rows, and no `emptyState`. */
  isLoading?: boolean;
  /** Content after the rows. */
  footer?: ReactNode;
}

function useScrolling({ header, hasAddButton }: ScrollingProps): {
  scrollProps: ScrollViewProps;
  statusBarCover: ReactNode;
} {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const paddingBottom = useBottomClearance() + (hasAddButton ? ADD_BUTTON_SIZE + SPACING.lg : 0);
  return {
    scrollProps: {
      contentContainerStyle: { paddingBottom },
      keyboardShouldPersistTaps: 'handled',
      scrollEventThrottle: 100,
      onScroll: header ? (event) => setIsScrolled(event.nativeEvent.contentOffset.y > SPACING.md) : undefined,
    },
    // Keeps the status bar legible once the header has scrolled from under it.
    statusBarCover: isScrolled && <View style={[styles.statusBarCover, { height: top }]} />,
  };
}

/** Calls `renderItem` again only when that function or a field of `item` has changed. */
function ItemRow<Item>({
  item,
  renderItem,
}: { item: Item } & Pick<ScreenListProps<Item>, 'renderItem'>): ReactElement {
  const styles = useStyles();
  const getStableItem = useShallow((value: Item) => value);
  const stableItem = getStableItem(item);
  return useMemo(
    () => <View style={styles.row}>{renderItem(stableItem)}</View>,
    [stableItem, renderItem, styles],
  );
}

/** A screen's virtualized list. Its last row scrolls clear of the tab bar and the home bar. */
export function ScreenList<Item extends { id: string }>({
  items,
  renderItem,
  emptyState,
  isLoading = false,
  footer,
  ...props
}: ScreenListProps<Item>): ReactElement {
  const styles = useStyles();
  const { scrollProps, statusBarCover } = useScrolling(props);
  const isEmpty = items.length === 0 && !isLoading;
  return (
    <>
      <FlatList
        {...scrollProps}
        data={items}
        // Android would detach a row that the keyboard pushes out of view, which closes a sheet that the row opened.
        removeClippedSubviews={false}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <ItemRow item={item} renderItem={renderItem} />}
        ListHeaderComponent={
          <>
            {props.header}
            <View style={styles.content}>
              {props.children}
              <View style={isEmpty && styles.emptyState}>{isEmpty && emptyState}</View>
            </View>
          </>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {isLoading && <LoadingState />}
            {footer}
          </View>
        }
      />
      {statusBarCover}
    </>
  );
}

/** Like `ScreenList`, for content of a fixed length. */
export function ScreenContent({ ref, ...props }: ScrollingProps & { ref?: Ref<ScrollView> }): ReactElement {
  const styles = useStyles();
  const { scrollProps, statusBarCover } = useScrolling(props);
  return (
    <>
      <ScrollView ref={ref} {...scrollProps}>
        {props.header}
        <View style={styles.content}>{props.children}</View>
      </ScrollView>
      {statusBarCover}
    </>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
    row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
    emptyState: { paddingBottom: SPACING.md },
    footer: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
    statusBarCover: { position: 'absolute', top: 0, start: 0, end: 0, backgroundColor: colors.header },
  }),
);
