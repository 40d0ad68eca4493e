import { MINUTE_MS } from "@rivalry/core/time";
import type { ComponentProps, ReactNode } from "react";

import { Txt } from "@/components/ui/Txt";
import { useNow } from "@/components/ui/useNow";
import { t } from "@/locales";
import { ago } from "@/locales/format";

export const AGE_REFRESH_MS = MINUTE_MS / 2;

export function lastSyncedText(at: number | null, now: number): string {
  return at === null ? t("sync.never") : t("sync.last", { ago: ago(at, now) });
}

export function LastSynced({
  at,
  ...rest
}: { at: number | null } & ComponentProps<typeof Txt>): ReactNode {
  const now = useNow(AGE_REFRESH_MS);
  return (
    <Txt kind="small" tone="quiet" {...rest}>
      {lastSyncedText(at, now)}
    </Txt>
  );
}
