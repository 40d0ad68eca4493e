import { awaitsVerdict, decidedAt, racerGain, type Race } from "@rivalry/core/race";
import { MINUTE_MS } from "@rivalry/core/time";

import { t } from "@/locales";
import { dayAndTime, exact } from "@/locales/format";

/** Where the race stands, in a few words: the time left, or how it ended. */
export function raceHeadline(race: Race, now: number): string {
  if (race.status === "scheduled") return t("races.waitingToStart");
  if (race.status === "expired") return t("races.noWinner");
  if (race.status === "finished") {
    return race.winnerName === null
      ? t("races.deadHeat")
      : t("races.won", { name: race.winnerName });
  }
  return awaitsVerdict(race, now) ? t("races.waitingForResult") : timeLeft(msLeft(race, now));
}

export function raceExplanation(race: Race, now: number): string {
  const isShared = race.remoteId !== null;
  if (race.status === "scheduled")
    return t(isShared ? "races.startsOnServer" : "races.startsLocally");
  if (race.status === "expired") return largestGain(race);
  if (race.status === "finished") {
    return t("races.decided", { when: dayAndTime(decidedAt(race) ?? now) });
  }
  return isShared && awaitsVerdict(race, now)
    ? t("races.serverDecides")
    : t("races.ends", { when: dayAndTime(race.endAt ?? now) });
}

function largestGain({ participants: [first, second] }: Race): string {
  const leader = racerGain(first) > racerGain(second) ? first : second;
  const words = { name: leader.playerName, gain: exact(racerGain(leader)) };
  return t(
    racerGain(first) === racerGain(second) ? "races.equalGains" : "races.largestGain",
    words,
  );
}

function timeLeft(ms: number): string {
  const total = Math.ceil(ms / MINUTE_MS);
  const [days, hours] = [Math.floor(total / (24 * 60)), Math.floor(total / 60) % 24];
  const say = (unit: "days" | "hours" | "minutes", count: number): string =>
    count > 0 ? t(`races.${unit}`, { count }) : "";
  const time = [say("days", days), say("hours", hours), say("minutes", days > 0 ? 0 : total % 60)]
    .filter(Boolean)
    .join(" ");
  return t("races.timeLeft", { time });
}

/** The ticking clock can lag behind the start of a race, which must not lengthen it. */
function msLeft({ startAt, endAt }: Race, now: number): number {
  return (endAt ?? now) - Math.max(now, startAt ?? now);
}
