import { isRaceOpen, racerGain, type Race } from "@rivalry/core/race";
import type { ReactNode } from "react";

import { Bar } from "@/components/ui/Bar";
import { Column, Row } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { usePlayer } from "@/data/store";
import { useStaleness, LastSynced } from "@/features/sync";
import { t } from "@/locales";
import { exact } from "@/locales/format";

type Props = { race: Race; place: 0 | 1; tone: "gold" | "rival" };

export function RacerBar({ race, place, tone }: Props): ReactNode {
  const racer = race.participants[place];
  const player = usePlayer(race.playerIds[place]);
  const gain = racerGain(racer);
  const words = { name: racer.playerName, gain: exact(gain), target: exact(race.targetXp) };
  const isHidden = race.status === "active" && racer.startXp === null;
  const stalenessOf = useStaleness();
  const trouble = (player && stalenessOf(player)?.text) ?? (isHidden ? t("races.hidden") : null);
  return (
    <Column>
      <Row wrap style={{ justifyContent: "space-between" }}>
        <Txt kind="strong" tone={tone}>
          {racer.playerName}
        </Txt>
        <Txt kind="small">{t("races.progress", words)}</Txt>
      </Row>
      <Bar
        label={t("races.progressSpoken", words)}
        parts={[{ fraction: gain / race.targetXp, tone }]}
      />
      {isRaceOpen(race) && <LastSynced at={player?.lastSyncedAt ?? null} />}
      {isRaceOpen(race) && trouble && (
        <Txt kind="small" tone="trail">
          {trouble}
        </Txt>
      )}
    </Column>
  );
}
