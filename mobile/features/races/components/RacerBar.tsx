import type { TrackedPlayer } from "@rivalry/core/player";
import { isRaceOpen, racerGain, type Race } from "@rivalry/core/race";
import type { ReactNode } from "react";

import { Bar } from "@/components/ui/Bar";
import { Column, Row } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { useStaleness } from "@/features/sync";
import { t } from "@/locales";
import { dayAndTime, exact } from "@/locales/format";

type Props = { race: Race; place: 0 | 1; player?: TrackedPlayer; tone: "gold" | "rival" };

export function RacerBar({ race, place, player, tone }: Props): ReactNode {
  const racer = race.participants[place];
  const stalenessOf = useStaleness();
  const staleness = player && isRaceOpen(race) ? stalenessOf(player) : null;
  const gain = racerGain(racer);
  const words = { name: racer.playerName, gain: exact(gain), target: exact(race.targetXp) };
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
      {staleness && (
        <Txt kind="small" tone={staleness.tone}>
          {staleness.text}
        </Txt>
      )}
      {race.status === "active" && racer.startXp === null && (
        <Txt kind="small" tone="trail">
          {t("races.hidden")}
        </Txt>
      )}
      {!isRaceOpen(race) && racer.readAt !== null && (
        <Txt kind="small" tone="quiet">
          {t("races.lastRead", { when: dayAndTime(racer.readAt) })}
        </Txt>
      )}
    </Column>
  );
}
