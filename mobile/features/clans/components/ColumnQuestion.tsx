import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Column } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { t } from "@/locales";

import type { RosterDraft } from "../hooks/useRosterDraft";
import { quoteLine } from "../utils/rosterText";

/** Asked where the reader is unsure, and offered wherever it chose one column of several. */
export function ColumnQuestion({ draft }: { draft: RosterDraft }): ReactNode {
  const { roster, fields, change } = draft;
  const [wasOpened, setOpened] = useState(false);
  if (!("options" in roster)) return null;

  const chosen = roster.kind === "read" ? roster.column : null;
  if (chosen !== null && fields.choice === null) {
    if (chosen === "all" || roster.options.length < 2) return null;
    if (!wasOpened)
      return (
        <Button kind="quiet" label={t("roster.otherColumn")} onPress={() => setOpened(true)} />
      );
  }
  return (
    <Column role="radiogroup" aria-label={t("roster.whichColumn")}>
      <Txt kind="label" tone="gold">
        {t("roster.whichColumn")}
      </Txt>
      {roster.options.map(({ column, samples }) => (
        <Chip
          key={column}
          label={t("roster.column", {
            number: column + 1,
            samples: samples.map(quoteLine).join(", "),
          })}
          text={samples.map(quoteLine).join(", ")}
          chosen={chosen === column}
          onPress={() => change({ choice: column })}
        />
      ))}
      <Chip
        label={t("roster.allColumns")}
        chosen={chosen === "all"}
        onPress={() => change({ choice: "all" })}
      />
    </Column>
  );
}
