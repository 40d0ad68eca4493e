import {
  START_WITHIN_MS,
  awaitedRacers,
  awaitsVerdict,
  decidedAt,
  racerGain,
  type Race,
} from "@rivalry/core/race";
import { MINUTE_MS } from "@rivalry/core/time";
import { formatDuration as durationInWords } from "date-fns/formatDuration";
import { intervalToDuration } from "date-fns/intervalToDuration";

import { t } from "@/locales";
import { dayAndTime, exact } from "@/locales/format";

/** Where the race stands, in a few words: the time left, what it waits for, or how it ended. */
export function raceHeadline(race: Race, now: number): string {
  if (race.calledOff) return t("races.status.calledOff");
  if (race.status === "scheduled") return t("races.waitingToStart");
  if (race.status === "expired") return t("races.noWinner");
  if (race.status === "finished") {
    return race.winnerName === null
      ? t("races.deadHeat")
      : t("races.won", { name: race.winnerName });
  }
  const name = awaitedName(race);
  if (name) return t("races.waitingFor", { name });
  return awaitsVerdict(race, now) ? t("races.waitingForResult") : timeLeft(race, now);
}

export function raceExplanation(race: Race, now: number): string {
  const isShared = race.remoteId !== null;
  const name = awaitedName(race);
  if (race.calledOff === "notStarted" && name) return t("races.calledOff.notRead", { name });
  if (race.calledOff) return t(`races.calledOff.${race.calledOff}`);
  if (race.status === "scheduled") {
    const when = dayAndTime(race.createdAt + START_WITHIN_MS);
    return t(isShared ? "races.startsOnServer" : "races.startsLocally", { when });
  }
  if (race.status === "expired") return largestGain(race);
  if (race.status === "finished") {
    return t("races.decided", { when: dayAndTime(decidedAt(race) ?? now) });
  }
  if (name) {
    const leader = race.participants.find((racer) => racer.playerName !== name)?.playerName;
    return t("races.targetPassed", { leader, name });
  }
  if (isShared && awaitsVerdict(race, now)) return t("races.serverDecides");
  return t(isShared ? "races.endsOnServer" : "races.ends", { when: dayAndTime(race.endAt ?? now) });
}

/** The one racer whom the race is waiting for, if there is just one. */
export function awaitedName(race: Race): string | undefined {
  const [racer, other] = awaitedRacers(race);
  return other ? undefined : racer?.playerName;
}

function largestGain({ participants: [first, second] }: Race): string {
  const leader = racerGain(first) > racerGain(second) ? first : second;
  const words = { name: leader.playerName, gain: exact(racerGain(leader)) };
  return t(
    racerGain(first) === racerGain(second) ? "races.equalGains" : "races.largestGain",
    words,
  );
}

function timeLeft({ startAt, endAt }: Race, now: number): string {
  // The ticking clock can lag behind the start of a race, which must not lengthen it.
  const ms = (endAt ?? now) - Math.max(now, startAt ?? now);
  // Counted from the epoch, where 30 days make no month and no clocks change.
  const duration = intervalToDuration({ start: 0, end: Math.ceil(ms / MINUTE_MS) * MINUTE_MS });
  const time = durationInWords(duration, {
    format: duration.days ? ["days", "hours"] : ["hours", "minutes"],
  });
  return t("races.timeLeft", { time });
}
