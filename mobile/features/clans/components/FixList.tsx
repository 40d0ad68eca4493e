import type { TrackedPlayer } from "@rivalry/core/player";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { gap } from "@/constants/theme";
import { useTracker } from "@/data/store";
import { useSyncRuns } from "@/data/sync/runStore";
import { troubleOf } from "@/features/players";
import { hasFailed, type Sync } from "@/features/sync";
import { t } from "@/locales";

const SHOWN_AT_FIRST = 3;

type Props = { members: readonly TrackedPlayer[]; sync: Sync; onEditName: (id: string) => void };

/** The members whose stats are missing or in doubt, once a sync has ended. */
export function FixList({ members, sync, onEditName }: Props): ReactNode {
  const run = useSyncRuns((runs) => runs.get(sync.scope));
  const isFailing = useTracker((state) => hasFailed(run, state.players));
  const [showsAll, setShowsAll] = useState(false);
  const troubled = members.filter((member) => troubleOf(member) !== null);
  if (troubled.length === 0 || run?.phase === "running") return null;

  const hiddenCount = showsAll ? 0 : Math.max(0, troubled.length - SHOWN_AT_FIRST);
  // The run's own notice has a Retry, and a countdown is one already.
  const needsRetry = !isFailing && run?.phase !== "waiting";
  return (
    <Card testID="clan-fix-list" style={styles.card}>
      <Row style={styles.line}>
        <Txt kind="label" grow>
          {t("clans.toFix", { count: troubled.length })}
        </Txt>
        {needsRetry && <Button kind="quiet" label={t("common.retry")} onPress={sync.retry} />}
      </Row>
      {troubled.slice(0, troubled.length - hiddenCount).map((member) => (
        <Row key={member.id} style={styles.line}>
          <Column space="none" grow>
            <Txt kind="note">{member.name}</Txt>
            <Txt kind="small" tone="trail">
              {troubleOf(member)}
            </Txt>
          </Column>
          {member.syncState !== "error" && (
            <Button
              kind="quiet"
              label={t("player.editName")}
              onPress={() => onEditName(member.id)}
            />
          )}
        </Row>
      ))}
      {hiddenCount > 0 && (
        <Button
          kind="quiet"
          label={t("clans.showMore", { count: hiddenCount })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: gap.xs, paddingBottom: gap.sm, paddingRight: gap.sm },
  line: { minHeight: 44 },
});
