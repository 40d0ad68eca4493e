import { findExcess, namesThatFit } from "@rivalry/core/clan";
import { findNameProblem } from "@rivalry/core/game";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Notice } from "@/components/states/Notice";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { FormFooter } from "@/components/ui/FormFooter";
import { Page } from "@/components/ui/Page";
import { useFieldsAboveKeyboard } from "@/components/ui/useFieldsAboveKeyboard";
import { t } from "@/locales";

import type { RosterDraft } from "../hooks/useRosterDraft";
import { describeExcess, describeFault } from "../utils/rosterText";
import { ColumnQuestion } from "./ColumnQuestion";
import { JoinerPicker } from "./JoinerPicker";
import { OneAtATime } from "./OneAtATime";
import { RosterPreview } from "./RosterPreview";

type Props = {
  draft: RosterDraft;
  hint: string;
  submitLabel: string;
  /** Called with a list that can be used. Gives the reason if it still was not. */
  onSubmit: () => Promise<string | null>;
  /** Fields above the list. */
  children?: ReactNode;
};

export function RosterForm({ draft, hint, submitLabel, onSubmit, children }: Props): ReactNode {
  const { fields, roster, excess } = draft;
  const [isTypingOne, setTypingOne] = useState(false);
  const [picker, setPicker] = useState<"unseen" | "open" | "closed">("unseen");
  const { pageRef, onFieldsLayout } = useFieldsAboveKeyboard(isTypingOne);
  const canPick = excess !== null && namesThatFit(draft.newcomers, draft.occupancy).length > 0;

  const submit = useMutation({
    async mutationFn(_submitted: RosterDraft["fields"]) {
      const hasNotPicked = picker === "unseen" && draft.joiners.length === 0;
      const needsPick = hasNotPicked || findExcess(draft.joiners, draft.occupancy);
      if (!canPick || !needsPick) return findRefusal(draft) ?? onSubmit();
      setPicker("open");
      return null;
    },
  });
  return (
    <>
      <Page ref={pageRef}>
        {children}
        <Field
          multiline
          testID="clan-roster-input"
          label={t("roster.label")}
          placeholder={t("roster.placeholder")}
          hint={hint}
          value={fields.text}
          onChangeText={draft.setText}
          error={draft.wasTooLarge ? t("roster.tooLarge") : describeFault(roster)}
        />
        <ColumnQuestion draft={draft} />
        {excess && (
          <Notice title={describeExcess(excess)} message={canPick ? "" : t("roster.makeRoom")}>
            {canPick && (
              <Button
                grow
                testID="roster-choose"
                label={t("roster.choose")}
                onPress={() => setPicker("open")}
              />
            )}
          </Notice>
        )}
        <View onLayout={onFieldsLayout}>
          <OneAtATime draft={draft} onFocusChange={setTypingOne} />
        </View>
        <RosterPreview draft={draft} />
      </Page>
      <FormFooter error={submit.variables === fields ? submit.data : null}>
        <Button
          testID="clan-submit"
          kind="main"
          label={submitLabel}
          busy={submit.isPending}
          onPress={() => submit.mutate(fields)}
        />
      </FormFooter>
      {picker === "open" && <JoinerPicker draft={draft} onClose={() => setPicker("closed")} />}
    </>
  );
}

function findRefusal({ roster, fields, members, newcomers }: RosterDraft): string | undefined {
  if (roster.kind === "ambiguous") return t("roster.chooseColumn");
  if (fields.typing.trim() && findNameProblem(fields.typing)) return t("roster.checkTyped");
  return (
    describeFault(roster) ??
    (members.length + newcomers.length > 0 ? undefined : t("roster.nobody"))
  );
}
