import { skillName } from "@rivalry/core/game";
import { inListOrder, isRaceOpen, type Race } from "@rivalry/core/race";
import { isBetween, type Rivalry } from "@rivalry/core/rivalry";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { SkillIcon } from "@/components/game/SkillIcon";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/ListRow";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { useNow } from "@/components/ui/useNow";
import { useIsSignedOut } from "@/data/sharing/account";
import { useTracker } from "@/data/store";
import { withOwnReadings } from "@/data/sync/judgeRaces";
import { SignedOutNotice } from "@/features/account";
import { AGE_REFRESH_MS } from "@/features/sync";
import { t } from "@/locales";
import { exact } from "@/locales/format";

import { raceHeadline } from "../utils/raceText";

const SHOWN_AT_FIRST = 3;
const SHOWN_PER_TAP = 10;

/** A rivalry's races, or all of them. A few open ones show, and the rest are folded. */
export function RaceList({ rivalry }: { rivalry?: Rivalry }): ReactNode {
  const all = useTracker((state) => state.races);
  const [unfolded, setUnfolded] = useState(0);
  const races = inListOrder(
    [...all.values()].filter((race) => !rivalry || isBetween(rivalry, ...race.playerIds)),
  );
  const isSignedOut = useIsSignedOut();
  const notice =
    isSignedOut && rivalry?.remoteId ? (
      <SignedOutNotice message={t("races.signedOutOfRivalry")} />
    ) : null;
  if (races.length === 0) return notice;

  // With none open, the latest result stays in view.
  const openCount = races.filter(isRaceOpen).length;
  const shown = races.slice(0, Math.min(SHOWN_AT_FIRST, Math.max(1, openCount)) + unfolded);
  const count = races.length - shown.length;
  const more = t(shown.length < openCount ? "races.showMore" : "races.showPast", { count });
  return (
    <Column space="none">
      <SectionTitle title={t("races.title")} />
      {notice}
      {shown.map((race) => (
        <RaceRow key={race.id} race={race} namesPair={!rivalry} />
      ))}
      {(count > 0 || unfolded > 0) && (
        <Button
          kind="quiet"
          label={count > 0 ? more : t("races.showFewer")}
          onPress={() => setUnfolded(count > 0 ? unfolded + SHOWN_PER_TAP : 0)}
        />
      )}
    </Column>
  );
}

export function RaceRow({ race, namesPair }: { race: Race; namesPair: boolean }): ReactNode {
  const now = useNow(AGE_REFRESH_MS);
  const headline = useTracker((state) => raceHeadline(withOwnReadings(state, race), now));
  const isMeSecond = useTracker((state) => state.settings.meId === race.playerIds[1]);
  const names = race.participants.map((racer) => racer.playerName);
  const [first, second] = isMeSecond ? [names[1], names[0]] : names;
  return (
    <ListRow
      testID="race-row"
      title={t("races.row", { skill: skillName(race.skillKey), target: exact(race.targetXp) })}
      detail={namesPair ? `${t("races.pair", { first, second })} · ${headline}` : headline}
      before={<SkillIcon skill={race.skillKey} size={22} />}
      onPress={() => router.navigate(`/race/${race.id}`)}
    />
  );
}
