import { MAX_NAME_LENGTH } from "@rivalry/core/game";

import type { StandingEntry } from "@/components/game/standings/entry";
import { t } from "@/locales";

/** Standings to share, as a picture and as text. */
export type Post = {
  title: string;
  /** What is ranked, and when. */
  subtitle: string;
  summary: readonly string[];
  /** Best first. */
  entries: readonly StandingEntry[];
  csv?: () => string;
};

/** Discord's limit for one message. */
const MAX_MESSAGE_LENGTH = 2_000;
/** Inside a code block, columns line up and underscores are not read as italics. */
const FENCE = "```";
const MEDAL_EMOJI = { gold: "🥇", silver: "🥈", bronze: "🥉" };

export function postText({ title, subtitle, summary, entries }: Post): string {
  const placeWidth = String(entries.at(-1)?.place).length + 1;
  const figureWidth = Math.max(0, ...entries.map(({ figure }) => figure.length));
  const head = [title, subtitle, ...summary, ""].map(asPlainText);
  const rows = entries.map(({ place, name, figure, medal, note }) =>
    [
      place && `${place}.`.padStart(placeWidth),
      name.padEnd(MAX_NAME_LENGTH),
      figure.padStart(figureWidth),
      medal && MEDAL_EMOJI[medal],
      note && `(${note})`,
    ]
      .filter(Boolean)
      .join(" "),
  );

  const withRows = (count: number): string => {
    const rest = count < rows.length ? [t("common.andMore", { count: rows.length - count })] : [];
    return [FENCE, ...head, ...rows.slice(0, count), ...rest, FENCE].join("\n");
  };
  let count = rows.length;
  while (count > 0 && withRows(count).length > MAX_MESSAGE_LENGTH) count--;
  return withRows(count);
}

/** A clan's name must not end the code block or mention anyone. */
function asPlainText(text: string): string {
  return text.replace(/`/g, "'").replace(/@/g, "@\u200b");
}
