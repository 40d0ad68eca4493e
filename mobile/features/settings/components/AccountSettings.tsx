import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Monogram } from "@/components/game/Monogram";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { toast } from "@/components/ui/toast";
import { Txt } from "@/components/ui/Txt";
import { serverUrl } from "@/constants/api";
import { signOut, useIsSignedIn } from "@/data/sharing/account";
import { openSharedRaces } from "@/data/sharing/selectors";
import { useMe, useTracker } from "@/data/store";
import { ignoreSaveError } from "@/data/transact";
import { askToSignIn } from "@/features/account";
import { openPlayer } from "@/features/players";
import { t } from "@/locales";

export function AccountSettings(): ReactNode {
  const me = useMe();
  return (
    <>
      <SectionTitle title={t("settings.account")} />
      <Card>
        <ListRow
          before={me && <Monogram name={me.name} tone="gold" />}
          title={me?.name ?? t("settings.notLinked")}
          detail={t(me ? "settings.linked" : "settings.notLinkedHelp")}
          onPress={() => (me ? openPlayer(me) : router.dismissTo("/"))}
          style={styles.first}
        />
        <SessionSetting />
      </Card>
    </>
  );
}

function SessionSetting(): ReactNode {
  const isSignedIn = useIsSignedIn();
  const hasServer = serverUrl() !== null;
  const state = isSignedIn ? "settings.signedIn" : "settings.signedOut";
  return (
    <>
      <Txt kind="note" tone="quiet">
        {t(hasServer ? state : "server.noServer")}
      </Txt>
      {hasServer && (
        <Button
          label={t(isSignedIn ? "signIn.signOut" : "signIn.title")}
          onPress={isSignedIn ? leave : askToSignIn}
        />
      )}
    </>
  );
}

async function leave(): Promise<void> {
  const isRacing = openSharedRaces(useTracker.getState()).length > 0;
  const warning = isRacing ? t("races.signedOut") : undefined;
  await signOut().then(() => toast(t("signIn.signedOut"), warning), ignoreSaveError);
}

const styles = StyleSheet.create({ first: { paddingTop: 0 } });
