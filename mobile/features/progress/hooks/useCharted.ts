import type { Range, TimeWindow } from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";
import { useEffect, useRef, useState } from "react";

import { useAfterPaint } from "@/components/ui/useAfterPaint";
import type { Tone } from "@/constants/theme";
import { useHistories, useRangeWindow } from "@/data/history/useHistory";
import { useTracker } from "@/data/store";
import { ignoreSaveError, transact } from "@/data/transact";

import type { Charted, OneOrTwo } from "../utils/traces";

type Result = {
  /** Null until the histories have been read. */
  charted: OneOrTwo<Charted> | null;
  range: Range;
  setRange: (range: Range) => void;
  /** The last range stays until a longer one has been read, so that the chart never blinks. */
  shownRange: Range;
  period: TimeWindow;
  hasFailed: boolean;
  retry: () => void;
};

/** A chart's range and histories. Unless a link names a range, it opens on the one last chosen. */
export function useCharted(
  player: TrackedPlayer,
  rival: TrackedPlayer | undefined,
  linkedRange: Range | undefined,
): Result {
  const players = rival ? [player, rival] : [player];
  const [range, setRange] = useState(linkedRange ?? lastChosenRange);
  const [shownRange, setShownRange] = useState(range);
  const {
    histories: wanted,
    hasFailed,
    retry,
  } = useHistories(players, useReadFrom(range, players));
  if (wanted && shownRange !== range) setShownRange(range);
  const period = useRangeWindow(shownRange);
  const { histories } = useHistories(players, useReadFrom(shownRange, players));
  const meId = useTracker(({ settings }) => settings.meId);
  useRememberedRange(shownRange);

  const toneOf = ({ id }: TrackedPlayer): Tone => {
    if (!rival || id === meId) return "gold";
    return id === rival.id || rival.id === meId ? "rival" : "ink";
  };
  const [own, other] = players.flatMap((one) => {
    const history = histories?.get(one.id);
    return history ? { player: one, history, tone: toneOf(one) } : [];
  });
  const charted = own ? (other ? ([own, other] as const) : ([own] as const)) : null;
  return { charted, range, setRange, shownRange, period, hasFailed, retry };
}

/** A "Since" starts at one player's reading from before the range, where the other's is needed too. */
function useReadFrom(range: Range, players: readonly TrackedPlayer[]): number {
  return useRangeWindow(range === "7d" && players.length > 1 ? "30d" : range).from;
}

/** Stores each change of range, but only once it has been drawn. */
function useRememberedRange(shown: Range): void {
  const drawn = useAfterPaint(shown, shown);
  const last = useRef(drawn);
  useEffect(() => {
    if (drawn === last.current) return;
    last.current = drawn;
    transact(({ settings }) => void (settings.chartRange = drawn)).catch(ignoreSaveError);
  }, [drawn]);
}

function lastChosenRange(): Range {
  return useTracker.getState().settings.chartRange;
}
