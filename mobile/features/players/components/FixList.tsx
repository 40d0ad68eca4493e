import { needsUser, troubleOf, type TrackedPlayer } from "@rivalry/core/player";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { gap } from "@/constants/theme";
import { usePlayer } from "@/data/store";
import { useIsOffline, useIsSyncing, useUnreadPlayers, type Sync } from "@/features/sync";
import { t } from "@/locales";

import { RenameSheet } from "./RenameSheet";

const SHOWN_AT_FIRST = 3;

type Props = {
  players: readonly TrackedPlayer[];
  /** For a clan: it also names those whom its sync has missed, under a count and Retry. */
  sync?: Sync;
};

/** Those of a screen's players who were not found or whose stats are held, each with its remedy. */
export function FixList({ players, sync }: Props): ReactNode {
  const playerIds = sync?.playerIds ?? [];
  const unread = useUnreadPlayers(playerIds);
  const isSyncing = useIsSyncing(playerIds);
  const isOffline = useIsOffline();
  const [showsAll, setShowsAll] = useState(false);
  const [fixingId, setFixingId] = useState<string>();
  const fixing = usePlayer(fixingId);

  const missed = isOffline || isSyncing ? [] : unread.filter((player) => !needsUser(player));
  const listed = [...players.filter(needsUser), ...missed];
  const shown = showsAll ? listed : listed.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      {listed.length > 0 && (
        <Card testID={sync ? "clan-fix-list" : "fix-list"} style={styles.card}>
          {sync && (
            <Row style={styles.line}>
              <Txt kind="label" grow>
                {t("sync.toFix", { count: listed.length })}
              </Txt>
              {unread.length === 0 && (
                <Button kind="quiet" label={t("common.retry")} onPress={sync.retry} />
              )}
            </Row>
          )}
          {shown.map((player) => (
            <FixRow key={player.id} player={player} onFix={() => setFixingId(player.id)} />
          ))}
          {shown.length < listed.length && (
            <Button
              kind="quiet"
              label={t("sync.showMore", { count: listed.length - shown.length })}
              onPress={() => setShowsAll(true)}
            />
          )}
        </Card>
      )}
      {fixing && (
        <RenameSheet
          player={fixing}
          reviewsHeld={troubleOf(fixing) === "held"}
          onClose={() => setFixingId(undefined)}
        />
      )}
    </>
  );
}

function FixRow({ player, onFix }: { player: TrackedPlayer; onFix: () => void }): ReactNode {
  const trouble = troubleOf(player);
  return (
    <Row style={styles.line}>
      <Column space="none" grow style={styles.words}>
        <Txt kind="note">{player.name}</Txt>
        <Txt kind="small" tone={trouble ? "trail" : "quiet"}>
          {t(trouble ? `sync.causes.${trouble}` : "sync.unread")}
        </Txt>
      </Column>
      {needsUser(player) && (
        <Button
          kind="quiet"
          label={t(trouble === "held" ? "doubt.review" : "player.editName")}
          onPress={onFix}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: gap.xs, paddingRight: gap.sm },
  line: { minHeight: 44 },
  words: { paddingVertical: gap.xs },
});
