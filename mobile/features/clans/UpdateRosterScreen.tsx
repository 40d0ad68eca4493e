import type { Clan } from "@rivalry/core/clan";
import { useState, type ReactNode } from "react";

import { MissingScreen } from "@/components/states/MissingScreen";
import { Screen } from "@/components/ui/Screen";
import { useTracker } from "@/data/store";
import { t } from "@/locales";

import { RosterForm } from "./components/RosterForm";
import { RosterReview } from "./components/RosterReview";
import { useRosterDraft, type RosterDraft } from "./hooks/useRosterDraft";

export function UpdateRosterScreen({ clanId = "" }: { clanId?: string }): ReactNode {
  const clan = useTracker((state) => state.clans.get(clanId));
  return clan ? <UpdateRoster clan={clan} /> : <MissingScreen message={t("missing.clan")} />;
}

function UpdateRoster({ clan }: { clan: Clan }): ReactNode {
  const draft = useRosterDraft(clan, "replace");
  const [compared, setCompared] = useState<{ clan: Clan; draft: RosterDraft }>();

  async function compare(): Promise<null> {
    setCompared({ clan, draft });
    return null;
  }

  return (
    <Screen title={t("clans.updateRoster")}>
      {compared ? (
        <RosterReview {...compared} onEdit={() => setCompared(undefined)} />
      ) : (
        <RosterForm
          draft={draft}
          hint={t("rosterUpdate.hint")}
          submitLabel={t("rosterUpdate.compare")}
          onSubmit={compare}
        />
      )}
    </Screen>
  );
}
