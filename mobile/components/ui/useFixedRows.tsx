import { useDeferredValue, useRef, type ReactElement } from "react";
import { useWindowDimensions, type FlatListProps, type LayoutChangeEvent } from "react-native";

import { MAX_FONT_SCALE } from "@/constants/theme";

/** How much taller than designed a row of tight text must be, at the user's text size. */
export function useRowScale(): number {
  return Math.min(MAX_FONT_SCALE.figure, Math.max(1, useWindowDimensions().fontScale));
}

type FixedRows<Item> = {
  listProps: Pick<FlatListProps<Item>, "data" | "renderItem"> & Partial<FlatListProps<Item>>;
  /** For the view around the list's header. */
  onHeaderLayout: (event: LayoutChangeEvent) => void;
};

/**
 * The quickest settings for a long list whose rows have known heights. Rows are keyed by position, so
 * a new order changes their text in place, and those out of sight change after the next paint.
 */
export function useFixedRows<Item>(
  items: readonly Item[],
  heightOf: (item: Item) => number,
  draw: (item: Item) => ReactElement,
  /** How much the header may have shrunk since it was measured, bringing more rows into sight. */
  slackPt = 0,
): FixedRows<Item> {
  const view = useRef({ header: 0, top: 0, height: Infinity });
  const offsets = runningTotals(items.map(heightOf));

  function getItemLayout(
    _: unknown,
    index: number,
  ): { index: number; offset: number; length: number } {
    const offset = offsets[index] ?? 0;
    return {
      index,
      offset: view.current.header + offset,
      length: (offsets[index + 1] ?? offset) - offset,
    };
  }

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const { offset, length } = getItemLayout(null, index);
    const { top, height } = view.current;
    const isInSight = offset + length > top && offset - slackPt < top + height;
    return <Slot item={item} draw={draw} isInSight={isInSight} />;
  }

  // A screen that is covered by another measures as empty.
  const measure = (part: "header" | "height", { nativeEvent }: LayoutChangeEvent): void => {
    view.current[part] = nativeEvent.layout.height || view.current[part];
  };
  return {
    listProps: {
      data: items,
      renderItem,
      getItemLayout,
      keyExtractor: byPosition,
      windowSize: 3,
      maxToRenderPerBatch: 4,
      updateCellsBatchingPeriod: 30,
      onLayout: (event) => measure("height", event),
      onScroll: ({ nativeEvent }) => void (view.current.top = nativeEvent.contentOffset.y),
    },
    onHeaderLayout: (event) => measure("header", event),
  };
}

type RowProps<Item> = { item: Item; draw: (item: Item) => ReactElement };

function Slot<Item>({
  item,
  draw,
  isInSight,
}: RowProps<Item> & { isInSight: boolean }): ReactElement {
  const row = <Row item={item} draw={draw} />;
  const lagging = useDeferredValue(row);
  return isInSight ? row : lagging;
}

/** A component, so that a row out of sight is not even worked out before its turn. */
function Row<Item>({ item, draw }: RowProps<Item>): ReactElement {
  return draw(item);
}

function byPosition(_: unknown, index: number): string {
  return String(index);
}

function runningTotals(heights: readonly number[]): number[] {
  const totals = [0];
  for (const height of heights) totals.push((totals.at(-1) ?? 0) + height);
  return totals;
}
