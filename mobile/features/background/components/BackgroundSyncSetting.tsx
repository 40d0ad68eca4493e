import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/layout";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { setBackgroundSync } from "@/data/preferences";
import { useTracker } from "@/data/store";
import { ignoreSaveError } from "@/data/transact";
import { canRunInBackground } from "@/lib/backgroundTask";
import { t } from "@/locales";

export function BackgroundSyncSetting(): ReactNode {
  const isOn = useTracker((state) => state.settings.backgroundSync);
  const { data: isOffered } = useQuery({ queryKey: ["background"], queryFn: canRunInBackground });
  if (!isOffered) return null;
  return (
    <Column space="ms">
      <SectionTitle title={t("background.title")} />
      <Card>
        <SwitchRow
          label={t("background.switch")}
          detail={t("background.detail")}
          isOn={isOn}
          onChange={(wanted) => setBackgroundSync(wanted).catch(ignoreSaveError)}
        />
      </Card>
    </Column>
  );
}
