import { OVERALL_METRIC } from "@rivalry/core/game";
import { gainBetween, type Gain } from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";
import type { ReactNode } from "react";

import { useHistory, useRangeWindow } from "@/data/history/useHistory";
import { PlayerRow, openPlayer } from "@/features/players";
import { weekText } from "@/features/scores";
import { t } from "@/locales";
import { exact, short, signed } from "@/locales/format";

/** Keeps the line's room until the history has been read. */
const BLANK = { text: "\u00a0", spoken: "", tone: "quiet" } as const;

export function TrackedRow({ player }: { player: TrackedPlayer }): ReactNode {
  const window = useRangeWindow("7d");
  const { history } = useHistory(player, window.from);
  const gain = history && gainBetween(history.series(OVERALL_METRIC), window);
  const tone = gain?.amount ? "ink" : "quiet";
  const note = { text: gainText(gain, short), spoken: gainText(gain, exact), tone } as const;
  return <PlayerRow player={player} note={history ? note : BLANK} onPress={openPlayer} />;
}

function gainText(gain: Gain | null, show: typeof exact): string {
  if (!gain) return t("home.notEnough");
  const words = { amount: signed(gain.amount, show), when: weekText(gain) };
  return t(gain.amount > 0 ? "home.gain" : "home.noGain", words);
}
