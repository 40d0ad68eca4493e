import type { ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactNode } from "react";

import { ErrorCard } from "@/components/states/StateCard";
import { reportCrash } from "@/lib/crashReports";
import { t } from "@/locales";

import { Centred } from "./components/ClosedScreen";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => reportCrash(error), [error]);
  return (
    <Centred>
      <ErrorCard title={t("crash.title")} message={t("crash.message")} onRetry={retry} />
    </Centred>
  );
}
