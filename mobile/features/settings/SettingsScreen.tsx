import type { ReactNode } from "react";

import { Page } from "@/components/ui/Page";
import { Screen } from "@/components/ui/Screen";
import { Txt } from "@/components/ui/Txt";
import { BackgroundSyncSetting } from "@/features/background";
import { BackupSettings } from "@/features/backup";
import { NotificationSettings } from "@/features/notifications";
import { t } from "@/locales";

import { AccountSettings } from "./components/AccountSettings";
import { EraseButton } from "./components/EraseButton";
import { PrivacyNotes } from "./components/PrivacyNotes";

export function SettingsScreen(): ReactNode {
  return (
    <Screen title={t("settings.title")}>
      <Page>
        <AccountSettings />
        <NotificationSettings />
        <BackgroundSyncSetting />
        <BackupSettings />
        <PrivacyNotes />
        <EraseButton />
        <Txt kind="small" tone="quiet" align="center">
          {t("settings.notAffiliated")}
        </Txt>
      </Page>
    </Screen>
  );
}
