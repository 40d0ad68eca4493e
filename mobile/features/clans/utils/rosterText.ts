import { MAX_CLAN_MEMBERS, type Excess, type Roster, type SkipCause } from "@rivalry/core/clan";

import { describeNameProblem } from "@/features/players";
import { t } from "@/locales";

const MAX_QUOTED_LENGTH = 28;

export function quoteLine(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

export function listNames(names: readonly string[]): string {
  const count = names.length - MAX_CLAN_MEMBERS;
  const rest = count > 0 ? [t("common.andMore", { count })] : [];
  return [...names.slice(0, MAX_CLAN_MEMBERS), ...rest].join(", ");
}

export function describeSkip(cause: SkipCause): string {
  switch (cause.kind) {
    case "duplicate":
      return t("roster.duplicate", { line: cause.firstLine });
    case "heading":
    case "empty":
      return t(`roster.${cause.kind}`);
    default:
      return describeNameProblem(cause);
  }
}

/** Why the text as a whole cannot be read, if it cannot. */
export function describeFault(roster: Roster): string | undefined {
  if (roster.kind === "openQuote") return t("roster.openQuote", { line: roster.line });
  return "options" in roster ? undefined : t(`roster.${roster.kind}`);
}

export function describeExcess({ kind, limit, by }: Excess): string {
  return t(`roster.excess.${kind}`, { limit, count: by });
}
