import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { t } from "@/locales";

import type { RosterDraft } from "../hooks/useRosterDraft";
import { describeSkip, listNames, quoteLine } from "../utils/rosterText";

const MAX_LINES_SHOWN = 100;

export function RosterPreview({ draft }: { draft: RosterDraft }): ReactNode {
  const { roster, joiners, members } = draft;
  const skipped = roster.kind === "read" ? roster.skipped : [];
  if (joiners.length + members.length + skipped.length === 0) return null;
  return (
    <Card testID="roster-preview">
      <Column space="xs">
        <Txt kind="label" tone={joiners.length > 0 ? "lead" : "quiet"}>
          {t("roster.toAdd", { count: joiners.length })}
        </Txt>
        {joiners.length > 0 && (
          <Txt kind="note" tone="quiet">
            {listNames(joiners)}
          </Txt>
        )}
      </Column>
      {members.length > 0 && (
        <Txt kind="label">{t("roster.alreadyMembers", { count: members.length })}</Txt>
      )}
      {skipped.length > 0 && (
        <Txt kind="label">{t("roster.leftOut", { count: skipped.length })}</Txt>
      )}
      {skipped.slice(0, MAX_LINES_SHOWN).map(({ line, text, cause }, index) => (
        <Column key={index} space="none">
          <Txt kind="small">{t("roster.line", { line, text: quoteLine(text) })}</Txt>
          <Txt
            kind="small"
            tone={cause.kind === "tooLong" || cause.kind === "badCharacter" ? "trail" : "quiet"}
          >
            {describeSkip(cause)}
          </Txt>
        </Column>
      ))}
      {skipped.length > MAX_LINES_SHOWN && (
        <Txt kind="small" tone="quiet">
          {t("common.andMore", { count: skipped.length - MAX_LINES_SHOWN })}
        </Txt>
      )}
    </Card>
  );
}
