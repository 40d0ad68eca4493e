import { slugOf } from "@rivalry/core/game";
import { byName, type TrackedPlayer } from "@rivalry/core/player";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Column } from "@/components/ui/layout";
import { SHEET_LIST_PROPS, Sheet } from "@/components/ui/Sheet";
import { Txt } from "@/components/ui/Txt";
import { gap } from "@/constants/theme";
import { addPlayer, setAsMe } from "@/data/players/addPlayer";
import { startRivalry } from "@/data/rivalries";
import { selectMe, useMe, useTracker } from "@/data/store";
import { ignoreSaveError } from "@/data/transact";
import { describeFailure } from "@/features/sync";
import { t } from "@/locales";

import { NameForm } from "./NameForm";
import { PlayerRow } from "./PlayerRow";

type Props = {
  /** Already chosen, so only "me" can be missing. */
  rival?: TrackedPlayer;
  onClose: () => void;
};

/** Asks who I am if that is not known, then who the rival is, and opens the rivalry. */
export function NewRivalrySheet({ rival, onClose }: Props): ReactNode {
  const me = useMe();
  const players = useTracker((state) => state.players);
  const step = me && !rival ? "rival" : "me";
  const candidates = [...players.values()]
    .filter(({ id }) => id !== me?.id && id !== rival?.id)
    .sort((one, other) => Number(one.clanOnly) - Number(other.clanOnly) || byName(one, other));

  async function choose(player: TrackedPlayer): Promise<string | null> {
    if (player.id === (me ?? rival)?.id) return t("newRivalry.notWithSelf");
    if (step === "me") await setAsMe(player.id);
    const rivalId = step === "me" ? rival?.id : player.id;
    if (rivalId !== undefined) await openRivalryWith(rivalId, onClose);
    return null;
  }

  async function chooseByName(name: string, signal: AbortSignal): Promise<string | null> {
    const result = await addPlayer(name, { signal });
    return "player" in result ? choose(result.player) : describeFailure(result);
  }

  return (
    <Sheet holdsList title={t(`newRivalry.${step}.title`)} onClose={onClose}>
      <FlatList
        data={candidates}
        {...SHEET_LIST_PROPS}
        ListHeaderComponent={
          <Column space="md" style={styles.header}>
            <NameForm
              key={step}
              testID="new-rivalry"
              label={t(`newRivalry.${step}.label`)}
              submitLabel={t(`newRivalry.${step}.action`)}
              onSubmit={chooseByName}
            />
            {candidates.length > 0 && (
              <Txt kind="caps" tone="quiet">
                {t("newRivalry.orPick")}
              </Txt>
            )}
          </Column>
        }
        renderItem={({ item }) => (
          <PlayerRow
            testID={`pick-${slugOf(item.nameKey)}`}
            player={item}
            onPress={(player) => choose(player).catch(ignoreSaveError)}
          />
        )}
      />
    </Sheet>
  );
}

/** Opens my rivalry with the player, starting it if there is none. */
export async function openRivalryWith(rivalId: string, beforeOpening?: () => void): Promise<void> {
  const rivalry = await startRivalry(selectMe(useTracker.getState())?.id ?? "", rivalId);
  beforeOpening?.();
  if (rivalry) router.navigate(`/rivalry/${rivalry.id}`);
}

const styles = StyleSheet.create({
  header: { paddingTop: gap.sm },
});
