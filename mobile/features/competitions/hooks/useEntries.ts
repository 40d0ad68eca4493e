import type { Competition } from "@rivalry/core/competition";
import { medalFor } from "@rivalry/core/leaderboard";
import { troubleOf } from "@rivalry/core/player";

import { amountText } from "@/components/game/labels";
import type { StandingEntry } from "@/components/game/standings/entry";
import { useTracker } from "@/data/store";
import { useStaleness } from "@/features/sync";
import { signed } from "@/locales/format";

import { closeCallText, countedText, kindOf } from "../utils/competitionText";
import type { Standings } from "./useStandings";

/** The standings in words, for the podium, the rows and a shared picture. */
export function useEntries(
  competition: Competition,
  { scores, players, phase }: Standings,
  show: (value: number) => string,
): StandingEntry[] {
  const meId = useTracker((state) => state.settings.meId);
  const stalenessOf = useStaleness();
  return (scores ?? []).map((score, index, all) => {
    const { playerId, name, gain } = score;
    const player = phase === "overdue" ? undefined : players.find(({ id }) => id === playerId);
    const mark = countedText(score);
    const staleness = player && troubleOf(player) && !mark ? stalenessOf(player) : null;
    return {
      playerId,
      name,
      place: index + 1,
      medal: medalFor(index + 1, gain),
      figure: signed(gain ?? 0, show),
      spokenFigure: `+${amountText(kindOf(competition), gain ?? 0)}`,
      note: mark ?? staleness?.text ?? closeCallText(score, [all[index - 1], all[index + 1]], show),
      noteTone: staleness?.tone,
      isMe: playerId !== null && playerId === meId,
    };
  });
}
