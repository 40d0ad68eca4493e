import {
  MAX_CLAN_MEMBERS,
  type ColumnChoice,
  type ColumnOption,
  type SkippedLine,
} from "@rivalry/core/clan";
import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Column } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { t } from "@/locales";

import { describeSkip, quoteLine } from "../utils/rosterText";

const MAX_LINES_SHOWN = 100;

export function RosterPreview({
  names,
  skipped,
}: {
  names: readonly string[];
  skipped: readonly SkippedLine[];
}): ReactNode {
  if (names.length === 0 && skipped.length === 0) return null;
  const more = (count: number): string[] => (count > 0 ? [t("common.andMore", { count })] : []);
  return (
    <Card testID="roster-preview">
      <Column space="xs">
        <Txt kind="label" tone={names.length > 0 ? "lead" : "quiet"}>
          {t("roster.toAdd", { count: names.length })}
        </Txt>
        {names.length > 0 && (
          <Txt kind="note" tone="quiet">
            {[...names.slice(0, MAX_CLAN_MEMBERS), ...more(names.length - MAX_CLAN_MEMBERS)].join(
              ", ",
            )}
          </Txt>
        )}
      </Column>
      {skipped.length > 0 && (
        <Txt kind="label">{t("roster.leftOut", { count: skipped.length })}</Txt>
      )}
      {skipped.slice(0, MAX_LINES_SHOWN).map((skip, index) => (
        <Column key={index} space="none">
          <Txt kind="small">
            {t("roster.line", { line: skip.line, text: quoteLine(skip.text) })}
          </Txt>
          <Txt
            kind="small"
            tone={
              skip.cause.kind === "tooLong" || skip.cause.kind === "badCharacter"
                ? "trail"
                : "quiet"
            }
          >
            {describeSkip(skip)}
          </Txt>
        </Column>
      ))}
      {skipped.length > MAX_LINES_SHOWN && (
        <Txt kind="small" tone="quiet">
          {more(skipped.length - MAX_LINES_SHOWN)}
        </Txt>
      )}
    </Card>
  );
}

type QuestionProps = {
  options: readonly ColumnOption[];
  choice: ColumnChoice | null;
  onChoose: (choice: ColumnChoice) => void;
};

export function ColumnQuestion({ options, choice, onChoose }: QuestionProps): ReactNode {
  return (
    <Column role="radiogroup" aria-label={t("roster.whichColumn")}>
      <Txt kind="label" tone="gold">
        {t("roster.whichColumn")}
      </Txt>
      {options.map(({ column, samples }) => (
        <Chip
          key={column}
          label={t("roster.column", {
            number: column + 1,
            samples: samples.map(quoteLine).join(", "),
          })}
          chosen={choice === column}
          onPress={() => onChoose(column)}
        />
      ))}
      <Chip
        label={t("roster.allColumns")}
        chosen={choice === "all"}
        onPress={() => onChoose("all")}
      />
    </Column>
  );
}
