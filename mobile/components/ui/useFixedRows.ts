import { useCallback, useMemo, useRef } from "react";
import { useWindowDimensions, type FlatListProps, type LayoutChangeEvent } from "react-native";

import { MAX_FONT_SCALE } from "@/constants/theme";

/** How much taller than designed a row of tight text must be, at the user's text size. */
export function useRowScale(): number {
  return Math.min(MAX_FONT_SCALE.figure, Math.max(1, useWindowDimensions().fontScale));
}

type FixedRows<Item> = {
  listProps: Partial<FlatListProps<Item>>;
  /** For the view around the list's header. */
  onHeaderLayout: (event: LayoutChangeEvent) => void;
  headerHeight: () => number;
};

/**
 * The quickest settings for a long list whose rows have known heights. Rows are keyed by position, so
 * a new order changes their text in place and mounts nothing.
 */
export function useFixedRows<Item>(
  items: readonly Item[],
  heightOf: (item: Item) => number,
): FixedRows<Item> {
  const header = useRef(0);
  const offsets = useMemo(() => runningTotals(items.map(heightOf)), [items, heightOf]);
  const getItemLayout = useCallback(
    (_: unknown, index: number) => {
      const offset = offsets[index] ?? 0;
      return {
        index,
        offset: header.current + offset,
        length: (offsets[index + 1] ?? offset) - offset,
      };
    },
    [offsets],
  );
  return {
    listProps: {
      getItemLayout,
      keyExtractor: byPosition,
      windowSize: 3,
      maxToRenderPerBatch: 6,
      updateCellsBatchingPeriod: 30,
    },
    onHeaderLayout: useCallback(({ nativeEvent }) => {
      // A screen that is covered by another measures as empty.
      header.current = nativeEvent.layout.height || header.current;
    }, []),
    headerHeight: useCallback(() => header.current, []),
  };
}

function byPosition(_: unknown, index: number): string {
  return String(index);
}

function runningTotals(heights: readonly number[]): number[] {
  const totals = [0];
  for (const height of heights) totals.push((totals.at(-1) ?? 0) + height);
  return totals;
}
