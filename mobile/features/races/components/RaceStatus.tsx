import type { Race } from "@rivalry/core/race";
import type { ReactNode } from "react";

import { SkillIcon } from "@/components/game/SkillIcon";
import { Hero } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { useNow } from "@/components/ui/useNow";
import { AGE_REFRESH_MS } from "@/features/sync";
import { t } from "@/locales";
import { exact } from "@/locales/format";

import { raceExplanation, raceHeadline } from "../utils/raceText";

export function RaceStatus({ race }: { race: Race }): ReactNode {
  const now = useNow(AGE_REFRESH_MS);
  return (
    <Hero>
      <Row>
        <SkillIcon skill={race.skillKey} size={22} />
        <Txt kind="label" grow>
          {t("races.terms", { target: exact(race.targetXp), count: race.durationDays })}
        </Txt>
      </Row>
      <Column testID="race-status" space="xs" aria-live="polite">
        <Txt kind="caps" tone="gold">
          {t(`races.status.${race.status}`)}
        </Txt>
        <Txt kind="heading">{raceHeadline(race, now)}</Txt>
      </Column>
      <Txt kind="note" tone="quiet">
        {raceExplanation(race, now)}
      </Txt>
    </Hero>
  );
}
