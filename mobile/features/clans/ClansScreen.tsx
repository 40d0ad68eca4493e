import type { Clan } from "@rivalry/core/clan";
import { clanTotals } from "@rivalry/core/leaderboard";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Monogram } from "@/components/game/Monogram";
import { EmptyCard } from "@/components/states/StateCard";
import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { Page } from "@/components/ui/Page";
import { Screen } from "@/components/ui/Screen";
import { membersOf } from "@/data/clans";
import { useTracker } from "@/data/store";
import { t } from "@/locales";
import { exact } from "@/locales/format";

export function ClansScreen(): ReactNode {
  const clans = useTracker((state) => state.clans);
  const add = (
    <Button
      kind="main"
      icon={Plus}
      label={t("clans.add")}
      onPress={() => router.navigate("/clan/new")}
    />
  );
  return (
    <Screen title={t("clans.title")}>
      <Page>
        {clans.size === 0 ? (
          <EmptyCard icon={Users} title={t("clans.emptyTitle")} message={t("clans.emptyMessage")}>
            {add}
          </EmptyCard>
        ) : (
          <>
            <View>
              {[...clans.values()].map((clan) => (
                <ClanRow key={clan.id} clan={clan} />
              ))}
            </View>
            {add}
          </>
        )}
      </Page>
    </Screen>
  );
}

function ClanRow({ clan }: { clan: Clan }): ReactNode {
  const level = useTracker((state) => clanTotals(membersOf(clan, state.players)).level);
  return (
    <ListRow
      title={clan.name}
      detail={t("clans.rowDetail", { count: clan.memberIds.length, level: exact(level) })}
      before={<Monogram name={clan.name} tone="gold" />}
      onPress={() => router.navigate(`/clan/${clan.id}`)}
    />
  );
}
