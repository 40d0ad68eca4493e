import type { TrackedPlayer } from "@rivalry/core/player";
import { router } from "expo-router";
import BookOpen from "lucide-react-native/icons/book-open";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { StyleSheet, type LayoutChangeEvent } from "react-native";

import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/layout";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { toast } from "@/components/ui/toast";
import { gap } from "@/constants/theme";
import { addPlayer } from "@/data/players/addPlayer";
import { useTracker } from "@/data/store";
import { usePlayers } from "@/data/usePlayers";
import { FixList, NameForm } from "@/features/players";
import { SyncStatus, describeFailure, type Sync } from "@/features/sync";
import { t } from "@/locales";

import { Contests } from "./Contests";
import { MyCard, WelcomeCard } from "./MyCard";

type Props = {
  me: TrackedPlayer | undefined;
  sync: Sync;
  onFieldFocus: (isFocused: boolean) => void;
  onFieldLayout: (event: LayoutChangeEvent) => void;
};

export function HomeHeader({ me, sync, onFieldFocus, onFieldLayout }: Props): ReactNode {
  const players = usePlayers();
  const otherCount = players.size - (me ? 1 : 0);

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
    <Column space="md" style={styles.header}>
      {me ? <MyCard me={me} /> : <WelcomeCard hasPlayers={otherCount > 0} />}
      <SyncStatus sync={sync} />
      <FixList players={[...players.values()].filter(({ clanOnly }) => !clanOnly)} />
      <Contests offersNextSteps={me !== undefined} />
      {me && <Shortcuts />}
      <Column onLayout={onFieldLayout}>
        {(me || otherCount > 0) && (
          <SectionTitle
            title={t("home.tracked")}
            note={otherCount > 0 ? String(otherCount) : undefined}
          />
        )}
        <NameForm
          testID="add-player"
          label={t("home.addPlayer")}
          submitLabel={t("common.add")}
          onFocusChange={onFieldFocus}
          onSubmit={add}
        />
      </Column>
      {!me && <Shortcuts />}
    </Column>
  );
}

function Shortcuts(): ReactNode {
  const onlyClanId = useTracker(({ clans }) =>
    clans.size === 1 ? [...clans.keys()][0] : undefined,
  );
  return (
    <Row style={styles.shortcuts}>
      <Button
        style={styles.shortcut}
        icon={Users}
        label={t("clans.title")}
        onPress={() => router.navigate(onlyClanId ? `/clan/${onlyClanId}` : "/clans")}
      />
      <Button
        style={styles.shortcut}
        icon={BookOpen}
        label={t("home.guide")}
        onPress={() => router.navigate("/guide")}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: gap.sm },
  shortcuts: { alignItems: "stretch" },
  shortcut: { flex: 1, paddingHorizontal: gap.sm },
});
