import {
  createContext,
  use,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from "react";
import { FlatList, View, type FlatListProps, type LayoutChangeEvent } from "react-native";

import { useAfterPaint } from "./useAfterPaint";

type Props<Item> = Omit<FlatListProps<number>, "data" | "renderItem"> & {
  items: readonly Item[];
  heightOf: (item: Item) => number;
  draw: (item: Item) => ReactNode;
  header: ReactNode;
  footer: ReactNode;
  /** About how much of the header is left out. It tells which rows are in sight before the next layout does. */
  foldedPt?: number;
  ref?: Ref<FlatList<number>>;
};

type Row = { item: unknown; draw: (item: never) => ReactNode };

const HeaderContext = createContext<ReactNode>(null);
const FooterContext = createContext<ReactNode>(null);
const RowContext = createContext<((index: number) => Row) | null>(null);

/**
 * A long list whose rows have known heights. The list itself holds only empty places, so a new order
 * changes the rows' text and leaves the list alone. Rows out of sight change after the next paint.
 */
export function FixedList<Item>(props: Props<Item>): ReactNode {
  const { items, heightOf, draw, header, footer, foldedPt = 0, ...listProps } = props;
  const view = useRef({ header: 0, foldedPt, top: 0, height: Infinity });
  // By way of text, so that the list's data is the same object for as long as the heights are the same.
  const heights = String(items.map(heightOf));
  const ends = useMemo(() => runningTotals(heights), [heights]);

  function layoutOf(_: unknown, index: number): { index: number; offset: number; length: number } {
    const start = ends[index - 1] ?? 0;
    return { index, offset: view.current.header + start, length: (ends[index] ?? start) - start };
  }

  const rows = useMemo(() => ({ items, draw }), [items, draw]);
  const painted = useAfterPaint(rows, rows);
  function rowAt(index: number): Row {
    const { offset, length } = layoutOf(null, index);
    const { top, height } = view.current;
    const start = offset + view.current.foldedPt - foldedPt;
    const isInSight = start + length > top && start < top + height;
    const source = isInSight || index >= painted.items.length ? rows : painted;
    return { item: source.items[index], draw: source.draw };
  }

  // A screen that is covered by another measures as empty.
  const measure = (part: "header" | "height", { nativeEvent }: LayoutChangeEvent): void => {
    view.current[part] = nativeEvent.layout.height || view.current[part];
    if (part === "header") view.current.foldedPt = foldedPt;
  };
  return (
    <HeaderContext value={header}>
      <FooterContext value={footer}>
        <RowContext value={rowAt}>
          <FlatList
            {...listProps}
            data={ends}
            renderItem={drawPlace}
            getItemLayout={layoutOf}
            keyExtractor={byPosition}
            windowSize={3}
            maxToRenderPerBatch={4}
            updateCellsBatchingPeriod={30}
            onLayout={(event) => measure("height", event)}
            onScroll={({ nativeEvent }) => void (view.current.top = nativeEvent.contentOffset.y)}
            ListHeaderComponent={
              <View onLayout={(event) => measure("header", event)}>
                <Header />
              </View>
            }
            ListFooterComponent={Footer}
          />
        </RowContext>
      </FooterContext>
    </HeaderContext>
  );
}

function Header(): ReactNode {
  return use(HeaderContext);
}

function Footer(): ReactNode {
  return use(FooterContext);
}

function drawPlace({ index }: { index: number }): ReactElement {
  return <Place index={index} />;
}

function Place({ index }: { index: number }): ReactNode {
  const { item, draw } = use(RowContext)?.(index) ?? {};
  return useMemo(() => item !== undefined && draw?.(item as never), [item, draw]);
}

function byPosition(_: unknown, index: number): string {
  return String(index);
}

function runningTotals(heights: string): number[] {
  let total = 0;
  return heights ? heights.split(",").map((height) => (total += Number(height))) : [];
}
