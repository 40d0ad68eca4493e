import { LOOKUP_INTERVAL_MS } from "@rivalry/core/hiscores";
import { troubleOf } from "@rivalry/core/player";
import type { Race } from "@rivalry/core/race";
import { SECOND_MS } from "@rivalry/core/time";
import type { ReactNode } from "react";

import { SkillIcon } from "@/components/game/SkillIcon";
import { Hero } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { useNow } from "@/components/ui/useNow";
import { usePlayer } from "@/data/store";
import { AGE_REFRESH_MS } from "@/features/sync";
import { t } from "@/locales";
import { exact, waitUntil } from "@/locales/format";

import { awaitedName, raceExplanation, raceHeadline } from "../utils/raceText";

export function RaceStatus({ race }: { race: Race }): ReactNode {
  const now = useNow(AGE_REFRESH_MS);
  const isScheduled = race.status === "scheduled";
  const lacksLastReading =
    race.remoteId !== null &&
    race.status === "expired" &&
    !race.calledOff &&
    race.participants.some(({ readAt }) => readAt !== null && readAt < (race.endAt ?? 0));
  return (
    <Hero>
      <Row>
        <SkillIcon skill={race.skillKey} size={22} />
        <Txt kind="label" grow>
          {t("races.terms", { target: exact(race.targetXp), count: race.durationDays })}
        </Txt>
      </Row>
      {/* A screen reader would speak every second of a live countdown. */}
      <Column testID="race-status" space="xs" aria-live={isScheduled ? "off" : "polite"}>
        <Txt kind="caps" tone="gold">
          {t(race.calledOff ? "races.noWinner" : `races.status.${race.status}`)}
        </Txt>
        <Txt kind="heading">
          {isScheduled ? <StartText race={race} /> : raceHeadline(race, now)}
        </Txt>
      </Column>
      <Txt kind="note" tone="quiet">
        {raceExplanation(race, now)}
      </Txt>
      {lacksLastReading && (
        <Txt kind="note" tone="quiet">
          {t("races.noLastReading")}
        </Txt>
      )}
    </Hero>
  );
}

/** Counts down while a racer who was read just before the race waits out their minute. */
function StartText({ race }: { race: Race }): ReactNode {
  const now = Math.max(useNow(SECOND_MS), race.createdAt);
  const racers = [usePlayer(race.playerIds[0]), usePlayer(race.playerIds[1])];
  const lastLookUps = racers.map((racer, place) =>
    racer && !troubleOf(racer) && !race.participants[place]?.readAt
      ? (racer.lastAttemptAt ?? 0)
      : 0,
  );
  const startsAt = (race.remoteId ? race.createdAt : Math.max(...lastLookUps)) + LOOKUP_INTERVAL_MS;
  if (startsAt > now) return t("races.startsIn", { wait: waitUntil(startsAt, now) });
  const name = awaitedName(race);
  return name ? t("races.waitingFor", { name }) : raceHeadline(race, now);
}
