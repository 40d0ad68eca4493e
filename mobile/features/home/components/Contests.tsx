import { inListOrder, isRaceOpen } from "@rivalry/core/race";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import Swords from "lucide-react-native/icons/swords";
import Users from "lucide-react-native/icons/users";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { gap, palette } from "@/constants/theme";
import { useTracker } from "@/data/store";
import { CompetitionLine } from "@/features/competitions";
import { NewRivalrySheet } from "@/features/players";
import { RaceRow } from "@/features/races";
import { RivalryLine, useRivalries } from "@/features/scores";
import { t } from "@/locales";

import { ClanLine } from "./ClanLine";

/** Of rivalries, and of races. The Rivalries tab has them all. */
const MAX_LINES = 3;

/** A line for each rivalry, running race, clan and competition, or the offer to add a first one. */
export function Contests({ offersNextSteps }: { offersNextSteps: boolean }): ReactNode {
  const rivalries = useRivalries();
  const races = inListOrder([...useTracker((state) => state.races).values()].filter(isRaceOpen));
  const clans = [...useTracker((state) => state.clans).values()];
  const [isChoosing, setChoosing] = useState(false);
  if (!offersNextSteps && rivalries.length + races.length + clans.length === 0) return null;

  const plus = <Plus color={palette.gold} size={20} />;
  return (
    <>
      <View style={styles.lines}>
        {rivalries.slice(0, MAX_LINES).map((rivalry) => (
          <RivalryLine key={rivalry.id} rivalry={rivalry} />
        ))}
        {offersNextSteps && rivalries.length === 0 && (
          <ListRow
            testID="add-rival"
            title={t("home.addRival")}
            detail={t("home.addRivalDetail")}
            before={<Swords color={palette.rival} size={22} />}
            after={plus}
            onPress={() => setChoosing(true)}
          />
        )}
        {races.slice(0, MAX_LINES).map((race) => (
          <RaceRow key={race.id} race={race} namesPair />
        ))}
        {Math.max(rivalries.length, races.length) > MAX_LINES && (
          <Button
            kind="quiet"
            label={t("home.allRivalries")}
            onPress={() => router.navigate("/rivalries")}
          />
        )}
        {clans.map((clan) => (
          <ClanLine key={clan.id} clan={clan} />
        ))}
        {offersNextSteps && clans.length === 0 && (
          <ListRow
            testID="add-clan"
            title={t("home.addClan")}
            detail={t("home.addClanDetail")}
            before={<Users color={palette.gold} size={22} />}
            after={plus}
            onPress={() => router.navigate("/clan/new")}
          />
        )}
      </View>
      <CompetitionLine />
      {isChoosing && <NewRivalrySheet onClose={() => setChoosing(false)} />}
    </>
  );
}

// Rows have their own padding.
const styles = StyleSheet.create({ lines: { marginTop: -gap.sm } });
