import { zodResolver } from "@hookform/resolvers/zod";
import type { Clan } from "@rivalry/core/clan";
import { MAX_COMPETITION_DAYS, MAX_COMPETITION_NAME_LENGTH } from "@rivalry/core/competition";
import { OVERALL_METRIC, type Metric } from "@rivalry/core/game";
import { HOUR_MS } from "@rivalry/core/time";
import { format } from "date-fns/format";
import { router } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { useController, useForm } from "react-hook-form";

import { MissingScreen } from "@/components/states/MissingScreen";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { FormFooter } from "@/components/ui/FormFooter";
import { Column, Row } from "@/components/ui/layout";
import { Page } from "@/components/ui/Page";
import { Screen } from "@/components/ui/Screen";
import { Txt } from "@/components/ui/Txt";
import { useNow } from "@/components/ui/useNow";
import { createCompetition } from "@/data/competitions";
import { currentDatabase, perDatabase } from "@/data/database";
import { useTracker } from "@/data/store";
import { ignoreSaveError } from "@/data/transact";
import { AGE_REFRESH_MS } from "@/features/sync";
import { t } from "@/locales";
import { dayAndTime } from "@/locales/format";

import { MetricsField } from "./components/MetricsField";
import { competitionFormSchema, endOf, suggestName } from "./utils/competitionForm";
import { askToRemind } from "./utils/reminders";

type Fields = { metrics: Metric[]; name: string; days: string; time: string };

const DEFAULTS: Fields = { metrics: [OVERALL_METRIC], name: "", days: "7", time: "" };

/** By clan. What was typed is still there when the user comes back to the form. */
const draftsOf = perDatabase(() => new Map<string, Fields>());

export function NewCompetitionScreen({ clanId = "" }: { clanId?: string }): ReactNode {
  const clan = useTracker((state) => state.clans.get(clanId));
  return clan ? <CompetitionForm clan={clan} /> : <MissingScreen message={t("missing.clan")} />;
}

function CompetitionForm({ clan }: { clan: Clan }): ReactNode {
  const [drafts] = useState(() => draftsOf(currentDatabase()));
  const { control, formState, handleSubmit, setError, subscribe } = useForm({
    defaultValues: drafts.get(clan.id) ?? DEFAULTS,
    resolver: zodResolver(competitionFormSchema),
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => void drafts.set(clan.id, values),
      }),
    [subscribe, drafts, clan.id],
  );
  const metrics = useController({ control, name: "metrics" }).field;
  const name = useController({ control, name: "name" }).field;
  const days = useController({ control, name: "days" }).field;
  const time = useController({ control, name: "time" }).field;
  const { errors, isSubmitting, isSubmitSuccessful } = formState;
  const now = useNow(AGE_REFRESH_MS);
  const endAt = endOf({ days: days.value, time: time.value }, now);
  const nameLimit = { limit: MAX_COMPETITION_NAME_LENGTH, length: name.value.trim().length };

  const submit = handleSubmit(async (fields) => {
    const message = await start(clan, fields);
    if (message) setError("root", { message });
    else drafts.delete(clan.id);
  });
  return (
    <Screen title={t("competitions.new")}>
      <Page>
        <MetricsField
          clan={clan}
          value={metrics.value}
          onChange={metrics.onChange}
          isInvalid={Boolean(errors.metrics)}
        />
        <Field
          testID="competition-name-input"
          label={t("competitions.name")}
          placeholder={suggestName(metrics.value, days.value)}
          autoCapitalize="sentences"
          value={name.value}
          onChangeText={name.onChange}
          error={errors.name && t("name.tooLong", nameLimit)}
        />
        <Row space="ms" style={{ alignItems: "flex-start" }}>
          <Column grow>
            <Field
              testID="competition-days-input"
              label={t("competitions.days")}
              inputMode="numeric"
              selectTextOnFocus
              value={days.value}
              onChangeText={days.onChange}
              error={errors.days && t("competitions.daysError", { max: MAX_COMPETITION_DAYS })}
            />
          </Column>
          <Column grow>
            <Field
              testID="competition-time-input"
              label={t("competitions.time")}
              placeholder={format(now, "HH:mm")}
              keyboardType="numbers-and-punctuation"
              value={time.value}
              onChangeText={time.onChange}
              error={errors.time && t("competitions.timeError")}
            />
          </Column>
        </Row>
        <Column space="xs">
          {endAt !== null && (
            <Txt kind="strong">
              {t("competitions.ends", { when: `${format(endAt, "EEEE")} ${dayAndTime(endAt)}` })}
            </Txt>
          )}
          <Txt kind="small" tone="quiet">
            {t("competitions.rules")}
          </Txt>
        </Column>
      </Page>
      <FormFooter error={errors.root?.message}>
        <Button
          testID="competition-submit"
          kind="main"
          label={t("competitions.submit")}
          busy={isSubmitting || isSubmitSuccessful}
          onPress={submit}
        />
      </FormFooter>
    </Screen>
  );
}

/** Gives the reason if it did not start. */
async function start(clan: Clan, fields: Fields): Promise<string | null> {
  const { metrics, days } = fields;
  const endAt = endOf(fields, Date.now()) ?? 0;
  if (endAt < Date.now() + HOUR_MS) return t("competitions.tooSoon");

  const name = fields.name || suggestName(metrics, days);
  const created = await createCompetition(clan.id, { name, metrics, endAt }).catch(ignoreSaveError);
  if (!created) return t("storage.writeFailed.title");
  router.replace(`/competition/${created.id}`);
  // Without a reminder the competition still runs, and asks which moment counts.
  askToRemind().catch(() => undefined);
  return null;
}
