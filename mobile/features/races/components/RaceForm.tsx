import { zodResolver } from "@hookform/resolvers/zod";
import { KNOWN_SKILLS, metricsOf } from "@rivalry/core/game";
import {
  MAX_OPEN_RACES,
  MAX_RACE_DAYS,
  MAX_TARGET_XP,
  MIN_RACE_DAYS,
  MIN_TARGET_XP,
  typedTermsSchema,
} from "@rivalry/core/race";
import type { Rivalry } from "@rivalry/core/rivalry";
import { router, useNavigation } from "expo-router";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";

import { Button } from "@/components/ui/Button";
import { ErrorText, Field } from "@/components/ui/Field";
import { Column, Row } from "@/components/ui/layout";
import { Page } from "@/components/ui/Page";
import { Txt } from "@/components/ui/Txt";
import { useFieldsAboveKeyboard } from "@/components/ui/useFieldsAboveKeyboard";
import { createRace, type RaceRefusal } from "@/data/races";
import { usePlayer } from "@/data/store";
import { ignoreSaveError } from "@/data/transact";
import { withSignIn } from "@/features/account";
import { t } from "@/locales";
import { exact } from "@/locales/format";

import { SkillChoice } from "./SkillChoice";

const DAY_LIMITS = { min: MIN_RACE_DAYS, max: MAX_RACE_DAYS };
const TARGET_LIMITS = { min: exact(MIN_TARGET_XP), max: exact(MAX_TARGET_XP) };

export function RaceForm({ rivalry, skill }: { rivalry: Rivalry; skill?: string }): ReactNode {
  const navigation = useNavigation();
  const { pageRef, onFieldsLayout } = useFieldsAboveKeyboard();
  const me = usePlayer(rivalry.meId);
  const rival = usePlayer(rivalry.rivalId);
  const listed = metricsOf("skill", [me?.stats ?? null, rival?.stats ?? null]).map(
    ({ key }) => key,
  );
  const skills = listed.length > 0 ? listed : KNOWN_SKILLS;

  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: {
      skillKey: skills.find((key) => key === skill) ?? skills[0],
      targetXp: "100,000",
      durationDays: "7",
    },
    resolver: zodResolver(typedTermsSchema),
  });
  const chosen = useController({ control, name: "skillKey" }).field;
  const target = useController({ control, name: "targetXp" }).field;
  const days = useController({ control, name: "durationDays" }).field;
  const { errors, isSubmitting } = formState;

  const submit = handleSubmit(async (terms) => {
    // Someone who will not sign in still gets their race, on this phone.
    const isShared = rivalry.remoteId !== null && (await withSignIn(async () => true)) !== null;
    const result = await createRace(rivalry.id, terms, { isShared }).catch(ignoreSaveError);
    if (!result || !navigation.isFocused()) return;
    if (result.kind === "created") router.replace(`/race/${result.race.id}`);
    else setError("root", { message: describeRefusal(result) });
  });

  return (
    <Page ref={pageRef}>
      <SkillChoice skills={skills} value={chosen.value} onChange={chosen.onChange} />
      <Row space="ms" onLayout={onFieldsLayout} style={{ alignItems: "flex-start" }}>
        <Column grow>
          <Field
            testID="race-target-input"
            label={t("raceSetup.target")}
            // A number pad has no "k" or "m". Android falls back to its full keyboard.
            keyboardType="numbers-and-punctuation"
            selectTextOnFocus
            value={target.value}
            onChangeText={target.onChange}
            hint={t("raceSetup.targetHint", TARGET_LIMITS)}
            error={errors.targetXp && t("raceSetup.targetError", TARGET_LIMITS)}
          />
        </Column>
        <Column style={{ width: "30%" }}>
          <Field
            testID="race-days-input"
            label={t("raceSetup.days")}
            inputMode="numeric"
            selectTextOnFocus
            value={days.value}
            onChangeText={days.onChange}
            hint={t("raceSetup.daysHint", DAY_LIMITS)}
            error={errors.durationDays && t("raceSetup.daysError", DAY_LIMITS)}
          />
        </Column>
      </Row>
      <Column>
        <Txt kind="small">
          {t(rivalry.remoteId ? "raceSetup.goesToRival" : "raceSetup.staysHere", {
            name: rival?.name,
          })}
        </Txt>
        <Txt kind="small" tone="quiet">
          {t("raceSetup.rules")}
        </Txt>
      </Column>
      {errors.root?.message && <ErrorText message={errors.root.message} />}
      <Button
        testID="race-submit"
        kind="main"
        label={t("raceSetup.submit")}
        busy={isSubmitting}
        onPress={submit}
      />
    </Page>
  );
}

function describeRefusal(refusal: RaceRefusal): string {
  if (refusal.kind === "rivalryGone") return t("missing.rivalry");
  if (refusal.kind === "tooMany") return t("raceSetup.tooMany", { limit: MAX_OPEN_RACES });
  return t("raceSetup.pastCap", { name: refusal.name, room: exact(refusal.roomXp) });
}
