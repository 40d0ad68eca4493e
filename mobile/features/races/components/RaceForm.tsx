import { zodResolver } from "@hookform/resolvers/zod";
import { KNOWN_SKILLS, metricsOf } from "@rivalry/core/game";
import {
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
import { acceptedChallenges } from "@/data/sharing/selectors";
import { usePlayer, useTracker } from "@/data/store";
import { ignoreSaveError } from "@/data/transact";
import { t } from "@/locales";
import { exact } from "@/locales/format";

import { startRace } from "../utils/startRace";
import { SkillChoice } from "./SkillChoice";

const DAY_LIMITS = { min: MIN_RACE_DAYS, max: MAX_RACE_DAYS };
const TARGET_LIMITS = { min: exact(MIN_TARGET_XP), max: exact(MAX_TARGET_XP) };

export function RaceForm({ rivalry, skill }: { rivalry: Rivalry; skill?: string }): ReactNode {
  const navigation = useNavigation();
  const { pageRef, onFieldsLayout } = useFieldsAboveKeyboard();
  const first = usePlayer(rivalry.meId);
  const second = usePlayer(rivalry.rivalId);
  const isMeSecond = useTracker((state) => {
    const challenge = acceptedChallenges(state).find(({ id }) => id === rivalry.remoteId);
    return challenge ? challenge.mySide === "rival" : state.settings.meId === rivalry.rivalId;
  });
  const rivalName = (isMeSecond ? first : second)?.name ?? "";
  const listed = metricsOf("skill", [first?.stats ?? null, second?.stats ?? null]);
  const skills = listed.length > 0 ? listed.map(({ key }) => key) : KNOWN_SKILLS;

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
    const result = await startRace({ rivalry, rivalName, terms }).catch(ignoreSaveError);
    if (!result || !navigation.isFocused()) return;
    if ("raceId" in result) router.replace(`/race/${result.raceId}`);
    else setError("root", { message: result.problem });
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
            name: rivalName,
          })}
        </Txt>
        <Txt kind="small" tone="quiet">
          {t(rivalry.remoteId ? "raceSetup.sharedRules" : "raceSetup.rules")}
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
