import type { TrackedPlayer } from "@rivalry/core/player";
import type { ReactNode } from "react";

import { Txt } from "@/components/ui/Txt";
import { t } from "@/locales";

import { useStaleness } from "../hooks/useStaleness";

/** For the figures of a player or two: their age once it passes an hour, and the cause. */
export function StaleNote({ players }: { players: readonly TrackedPlayer[] }): ReactNode {
  const notes = players.map(useStaleness());
  const isAlike = notes.every((note) => note?.text === notes[0]?.text);
  return (isAlike ? notes.slice(0, 1) : notes).map(
    (note, index) =>
      note && (
        <Txt key={index} testID="stale-note" kind="small" tone={note.tone}>
          {isAlike ? note.text : t("sync.named", { name: players[index]?.name, note: note.text })}
        </Txt>
      ),
  );
}
