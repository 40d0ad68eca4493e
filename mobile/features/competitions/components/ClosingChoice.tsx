import type { Competition } from "@rivalry/core/competition";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/layout";
import { toast } from "@/components/ui/toast";
import { Txt } from "@/components/ui/Txt";
import { useNow } from "@/components/ui/useNow";
import { closeCompetition, finishCompetition } from "@/data/competitions";
import { ignoreSaveError } from "@/data/transact";
import { AGE_REFRESH_MS, useIsOffline } from "@/features/sync";
import { t } from "@/locales";
import { ago, dayAndTime } from "@/locales/format";

import type { Standings } from "../hooks/useStandings";

type Props = { competition: Competition; standings: Standings };

/** The closing sync did not happen at the end, so the organiser says which one moment holds for all. */
export function ClosingChoice({
  competition: { id, endAt },
  standings: { lastSyncAt },
}: Props): ReactNode {
  const now = useNow(AGE_REFRESH_MS);
  const isOffline = useIsOffline();
  return (
    <Card>
      <Column space="xs">
        <Txt kind="figure">{t("competitions.chooseTitle")}</Txt>
        <Txt kind="note" tone="quiet">
          {t("competitions.chooseMessage", { ago: ago(endAt, now) })}
        </Txt>
      </Column>
      <Button
        testID="competition-read-now"
        label={t("competitions.readNow")}
        onPress={() =>
          isOffline ? toast(t("sync.offline")) : closeCompetition(id).catch(ignoreSaveError)
        }
      />
      {lastSyncAt !== null && (
        <Column space="xs">
          <Button
            testID="competition-use-last-sync"
            label={t("competitions.useLastSync", { when: dayAndTime(lastSyncAt) })}
            onPress={() => finishCompetition(id, lastSyncAt).catch(ignoreSaveError)}
          />
          <Txt kind="small" tone="quiet" align="center">
            {t("competitions.asOfLastSync")}
          </Txt>
        </Column>
      )}
    </Card>
  );
}
