import type { Clan } from "@rivalry/core/clan";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MissingScreen } from "@/components/states/MissingScreen";
import { Button } from "@/components/ui/Button";
import { ErrorText, Field } from "@/components/ui/Field";
import { Column } from "@/components/ui/layout";
import { Page } from "@/components/ui/Page";
import { Screen } from "@/components/ui/Screen";
import { useFieldsAboveKeyboard } from "@/components/ui/useFieldsAboveKeyboard";
import { gap, palette } from "@/constants/theme";
import { addMembers } from "@/data/clans";
import { useTracker } from "@/data/store";
import { toastOutcome } from "@/features/sync";
import { t } from "@/locales";

import { OneAtATime } from "./components/OneAtATime";
import { ColumnQuestion, RosterPreview } from "./components/RosterPreview";
import { useClanNameField } from "./hooks/useClanNameField";
import { useRosterDraft } from "./hooks/useRosterDraft";
import { describeExcess, describeFault } from "./utils/rosterText";

/** Makes a clan or, given one, adds members to it. */
export function ClanFormScreen({ clanId }: { clanId?: string }): ReactNode {
  const clan = useTracker((state) => state.clans.get(clanId ?? ""));
  return clanId && !clan ? <MissingScreen message={t("missing.clan")} /> : <ClanForm clan={clan} />;
}

function ClanForm({ clan }: { clan: Clan | undefined }): ReactNode {
  const form = useRosterDraft(clan);
  const { draft, roster, names, excess } = form;
  const { fieldProps, validate } = useClanNameField(clan?.name ?? draft.name);
  const { bottom } = useSafeAreaInsets();
  const [isTypingOne, setTypingOne] = useState(false);
  const { pageRef, onFieldsLayout } = useFieldsAboveKeyboard(isTypingOne);

  /** Gives the reason where nothing was added. */
  async function save(): Promise<string | null> {
    const name = await validate();
    if (name === null) return t("clans.nameInvalid");
    if (roster.kind === "ambiguous") return t("roster.chooseColumn");
    if (roster.kind !== "read" || names.length === 0)
      return describeFault(roster) ?? t("roster.nobody");

    const result = await addMembers(clan ?? { name }, names);
    if (!result || "by" in result) return result && describeExcess(result);
    form.discard();
    void result.sync.then((run) => run.phase === "offline" && toastOutcome(run));
    router.dismissTo(`/clan/${result.clan.id}`);
    return null;
  }

  const submit = useMutation({ mutationFn: save });
  const refusal = excess ? describeExcess(excess) : submit.data;
  return (
    <Screen title={t(clan ? "clans.addMembers" : "clans.add")}>
      <Page ref={pageRef}>
        {!clan && (
          <Field
            {...fieldProps}
            onChangeText={(name) => {
              submit.reset();
              form.change({ name });
              fieldProps.onChangeText?.(name);
            }}
          />
        )}
        <Field
          multiline
          testID="clan-roster-input"
          label={t("roster.label")}
          placeholder={t("roster.placeholder")}
          hint={t("roster.hint")}
          value={draft.text}
          onChangeText={(text) => {
            submit.reset();
            form.setText(text);
          }}
          error={form.wasTooLarge ? t("roster.tooLarge") : describeFault(roster)}
        />
        {"options" in roster && roster.options.length > 0 && (
          <ColumnQuestion
            options={roster.options}
            choice={draft.choice}
            onChoose={(choice) => form.change({ choice })}
          />
        )}
        <View onLayout={onFieldsLayout}>
          <OneAtATime form={form} onFocusChange={setTypingOne} />
        </View>
        <RosterPreview names={names} skipped={roster.kind === "read" ? roster.skipped : []} />
      </Page>
      <Column style={[styles.foot, { paddingBottom: bottom + gap.ms }]}>
        {refusal ? <ErrorText message={refusal} /> : null}
        <Button
          testID="clan-submit"
          kind="main"
          label={t(clan ? "roster.submitMore" : "roster.submitNew", { count: names.length })}
          busy={submit.isPending}
          onPress={() => submit.mutate()}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  foot: {
    paddingHorizontal: gap.md,
    paddingTop: gap.ms,
    borderTopWidth: 1,
    borderTopColor: palette.raised,
  },
});
