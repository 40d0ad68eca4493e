import { troubleOf, type TrackedPlayer } from "@rivalry/core/player";
import { useState, type ReactNode } from "react";

import { Notice } from "@/components/states/Notice";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/layout";
import { t } from "@/locales";

import { DoubtQuestion } from "./DoubtQuestion";
import { RenameSheet } from "./RenameSheet";

/** For a player's own page: their name was not found, or their new stats are held. */
export function PlayerNotice({ player }: { player: TrackedPlayer }): ReactNode {
  const [isRenaming, setRenaming] = useState(false);
  const trouble = troubleOf(player);
  const editName = (): void => setRenaming(true);
  return (
    <>
      {trouble === "notFound" && (
        <Notice title={t("lookup.notFound")} message={t("player.notFoundHelp")}>
          <Button grow label={t("player.editName")} onPress={editName} />
        </Notice>
      )}
      {trouble === "held" && player.held && (
        <Notice testID="doubt-notice" title={t("doubt.title")}>
          <Column grow>
            <DoubtQuestion
              player={player}
              name={player.name}
              reading={player.held}
              doubt={player.held.doubt}
              onChangedName={editName}
            />
          </Column>
        </Notice>
      )}
      {isRenaming && <RenameSheet player={player} onClose={() => setRenaming(false)} />}
    </>
  );
}
