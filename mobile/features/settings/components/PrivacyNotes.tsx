import type { ReactNode } from "react";
import { Platform } from "react-native";

import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/layout";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Txt } from "@/components/ui/Txt";
import { t } from "@/locales";

const RECIPIENTS =
  Platform.OS === "web"
    ? (["relay", "server"] as const)
    : (["hiscores", "server", "backup", "crashes"] as const);

export function PrivacyNotes(): ReactNode {
  return (
    <>
      <SectionTitle title={t("settings.privacy.title")} />
      <Card>
        {RECIPIENTS.map((recipient) => (
          <Column key={recipient} space="none">
            <Txt kind="label">{t(`settings.privacy.${recipient}`)}</Txt>
            <Txt kind="note" tone="quiet">
              {t(`settings.privacy.${recipient}Text`)}
            </Txt>
          </Column>
        ))}
      </Card>
    </>
  );
}
