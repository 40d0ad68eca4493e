import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Page } from "@/components/ui/Page";
import { Screen } from "@/components/ui/Screen";
import { t } from "@/locales";

import { EmptyCard } from "./StateCard";

/** For a link to something that is not on this phone, or no longer is. */
export function MissingScreen({ message = t("missing.page") }: { message?: string }): ReactNode {
  return (
    <Screen title={t("missing.title")}>
      <Page>
        <EmptyCard icon={SearchX} title={message}>
          <Button kind="main" label={t("missing.goHome")} onPress={() => router.dismissTo("/")} />
        </EmptyCard>
      </Page>
    </Screen>
  );
}
