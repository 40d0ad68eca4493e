import { router } from "expo-router";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";

import { EmptyCard } from "@/components/states/StateCard";
import { Button } from "@/components/ui/Button";
import { t } from "@/locales";

export function EmptyClan({ clanId }: { clanId: string }): ReactNode {
  return (
    <EmptyCard icon={Users} title={t("clans.noMembers")}>
      <Button
        kind="main"
        label={t("clans.addMembers")}
        onPress={() => router.navigate({ pathname: "/clan/new", params: { clan: clanId } })}
      />
    </EmptyCard>
  );
}
