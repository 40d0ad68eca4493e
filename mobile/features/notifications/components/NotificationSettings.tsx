import { EVENT_TYPES } from "@rivalry/core/feed";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Linking, Platform } from "react-native";

import { Notice } from "@/components/states/Notice";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/layout";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { setNotify } from "@/data/preferences";
import { useTracker } from "@/data/store";
import { ignoreSaveError } from "@/data/transact";
import { push } from "@/lib/push";
import { t } from "@/locales";

export function NotificationSettings(): ReactNode {
  const mutedTypes = useTracker((state) => state.settings.mutedTypes);
  return (
    <Column space="ms">
      <SectionTitle title={t("notify.title")} />
      <PermissionNotice />
      <Card style={{ gap: 0 }}>
        {EVENT_TYPES.map((type) => (
          <SwitchRow
            key={type}
            label={t(`notify.kinds.${type}`)}
            isOn={!mutedTypes.includes(type)}
            onChange={(isOn) => setNotify(type, isOn).catch(ignoreSaveError)}
          />
        ))}
      </Card>
    </Column>
  );
}

function PermissionNotice(): ReactNode {
  const { data: permission, refetch } = useQuery({
    queryKey: ["pushPermission"],
    queryFn: () => push.permission(),
  });
  if (!permission || permission === "granted") return null;

  const isBrowser = Platform.OS === "web";
  const help = permission === "blocked" && isBrowser ? "blockedInBrowser" : permission;
  return (
    <Notice title={t("notify.off")} message={t(`notify.${help}`)}>
      {help === "askable" ? (
        <Button
          grow
          label={t("notify.allow")}
          onPress={() => push.register().finally(() => void refetch())}
        />
      ) : (
        help === "blocked" && (
          <Button grow label={t("notify.openSettings")} onPress={() => Linking.openSettings()} />
        )
      )}
    </Notice>
  );
}
