import { router } from "expo-router";
import Swords from "lucide-react-native/icons/swords";
import type { ReactNode } from "react";

import { Monogram } from "@/components/game/Monogram";
import { EmptyCard } from "@/components/states/StateCard";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/ListRow";
import { Page } from "@/components/ui/Page";
import { Screen } from "@/components/ui/Screen";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { useGrowingLimit } from "@/components/ui/useGrowingLimit";
import { useTracker } from "@/data/store";
import { t } from "@/locales";

import { RaceForm } from "./components/RaceForm";

type Props = { rivalryId?: string; skill?: string };

export function NewRaceScreen({ rivalryId = "", skill }: Props): ReactNode {
  const rivalry = useTracker((state) => state.rivalries.get(rivalryId));
  return (
    <Screen title={t("raceSetup.title")}>
      {rivalry ? (
        <RaceForm rivalry={rivalry} skill={skill} />
      ) : (
        <Page>
          <RivalryChoice />
        </Page>
      )}
    </Screen>
  );
}

function RivalryChoice(): ReactNode {
  const rivalries = useTracker((state) => state.rivalries);
  const players = useTracker((state) => state.players);
  const limit = useGrowingLimit(12, 24, rivalries.size);
  if (rivalries.size === 0) {
    return (
      <EmptyCard
        icon={Swords}
        title={t("raceSetup.noRivalry")}
        message={t("raceSetup.noRivalryHelp")}
      >
        <Button
          kind="main"
          label={t("raceSetup.toRivalries")}
          onPress={() => router.dismissTo("/rivalries")}
        />
      </EmptyCard>
    );
  }

  const nameOf = (id: string): string => players.get(id)?.name ?? "";
  return (
    <Column space="none">
      <SectionTitle title={t("raceSetup.pickRivalry")} />
      {[...rivalries.values()].slice(0, limit).map(({ id, meId, rivalId }) => (
        <ListRow
          key={id}
          title={t("races.pair", { first: nameOf(meId), second: nameOf(rivalId) })}
          before={<Monogram name={nameOf(rivalId)} tone="rival" />}
          onPress={() => router.setParams({ rivalry: id })}
        />
      ))}
    </Column>
  );
}
