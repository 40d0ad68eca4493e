import type { Clan } from "@rivalry/core/clan";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { MissingScreen } from "@/components/states/MissingScreen";
import { Field } from "@/components/ui/Field";
import { Screen } from "@/components/ui/Screen";
import { toast } from "@/components/ui/toast";
import { addMembers } from "@/data/clans";
import { useTracker } from "@/data/store";
import { t } from "@/locales";

import { RosterForm } from "./components/RosterForm";
import { useClanNameField } from "./hooks/useClanNameField";
import { useRosterDraft } from "./hooks/useRosterDraft";
import { describeExcess } from "./utils/rosterText";

/** Makes a clan or, given one, adds members to it. */
export function ClanFormScreen({ clanId }: { clanId?: string }): ReactNode {
  const clan = useTracker((state) => state.clans.get(clanId ?? ""));
  return clanId && !clan ? <MissingScreen message={t("missing.clan")} /> : <ClanForm clan={clan} />;
}

function ClanForm({ clan }: { clan: Clan | undefined }): ReactNode {
  const draft = useRosterDraft(clan, "add");
  const { fieldProps, validate } = useClanNameField(draft.fields.name);
  const count = draft.joiners.length;

  async function save(): Promise<string | null> {
    const name = clan?.name ?? (await validate());
    if (name === null) return t("clans.nameInvalid");
    if (count === 0) return t(draft.excess ? "roster.noneChosen" : "roster.nobodyNew");

    const result = await addMembers(clan ?? { name }, draft.joiners);
    if (!result || "by" in result) return result && describeExcess(result);
    draft.discard();
    void result.sync.then((outcome) => outcome === "offline" && toast(t("sync.offline")));
    router.dismissTo(`/clan/${result.clan.id}`);
    return null;
  }

  return (
    <Screen title={t(clan ? "clans.addMembers" : "clans.add")}>
      <RosterForm
        draft={draft}
        hint={t("roster.hint")}
        submitLabel={t(clan ? "roster.submitMore" : "roster.submitNew", { count })}
        onSubmit={save}
      >
        {!clan && (
          <Field
            {...fieldProps}
            onChangeText={(name) => {
              draft.change({ name });
              fieldProps.onChangeText?.(name);
            }}
          />
        )}
      </RosterForm>
    </Screen>
  );
}
