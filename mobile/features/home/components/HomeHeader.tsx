import type { TrackedPlayer } from "@rivalry/core/player";
import { router } from "expo-router";
import BookOpen from "lucide-react-native/icons/book-open";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/layout";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { toast } from "@/components/ui/toast";
import { addPlayer } from "@/data/players/addPlayer";
import { NameForm } from "@/features/players";
import { SyncStatus, describeFailure, type Sync } from "@/features/sync";
import { t } from "@/locales";

import { MyCard, WelcomeCard } from "./MyCard";

type Props = { me: TrackedPlayer | undefined; otherCount: number; sync: Sync };

export function HomeHeader({ me, otherCount, sync }: Props): ReactNode {
  async function add(name: string): Promise<string | null> {
    const result = await addPlayer(name, { asMe: !me });
    if (!("player" in result)) return describeFailure(result);
    if (result.kind === "alreadyTracked" && me)
      return t("player.alreadyTracked", { name: result.player.name });
    // In a long list the new row may be out of sight.
    if (me) toast(t("home.added", { name: result.player.name }));
    return null;
  }

  return (
    <Column space="md">
      {me ? <MyCard me={me} /> : <WelcomeCard hasPlayers={otherCount > 0} />}
      <NameForm
        testID="add-player"
        label={t("home.addPlayer")}
        submitLabel={t("common.add")}
        onSubmit={add}
      />
      <Row wrap>
        <Button
          grow
          icon={Users}
          label={t("clans.title")}
          onPress={() => router.navigate("/clans")}
        />
        <Button
          grow
          icon={BookOpen}
          label={t("home.guide")}
          onPress={() => router.navigate("/guide")}
        />
      </Row>
      <SyncStatus sync={sync} />
      {(me || otherCount > 0) && (
        <SectionTitle
          title={t("home.tracked")}
          note={otherCount > 0 ? String(otherCount) : undefined}
        />
      )}
    </Column>
  );
}
