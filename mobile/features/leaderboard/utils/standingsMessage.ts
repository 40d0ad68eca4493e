import { sumOfStandings, type Measure, type Standing } from "@rivalry/core/clan";
import { MAX_NAME_LENGTH } from "@rivalry/core/game";

import { t } from "@/locales";
import { exact } from "@/locales/format";

import { measureName, valueText } from "./measureText";

/** Discord's limit for one message. */
const MAX_MESSAGE_LENGTH = 2_000;
/** Inside a code block, columns line up and underscores are not read as italics. */
const FENCE = "```";

export function standingsMessage(
  title: string,
  standings: readonly Standing[],
  measure: Measure,
): string {
  const placed = standings.filter(({ place }) => place !== null);
  const values = placed.map((standing) => valueText(standing, measure));
  const valueWidth = Math.max(0, ...values.map((value) => value.length));
  const rows = placed.map(({ player, place, medal }, index) => {
    const position = `${place}.`.padStart(String(placed.length).length + 1);
    const columns = [
      position,
      player.name.padEnd(MAX_NAME_LENGTH),
      values[index]?.padStart(valueWidth),
    ];
    return [...columns, ...(medal ? [t(`board.medalEmoji.${medal}`)] : [])].join(" ");
  });
  const total =
    measure.kind === "combat"
      ? []
      : [t("board.share.total", { amount: exact(sumOfStandings(placed)) })];

  const withRows = (count: number): string => {
    const rest = count < rows.length ? [t("common.andMore", { count: rows.length - count })] : [];
    return [
      FENCE,
      `${asPlainText(title)}: ${asPlainText(measureName(measure))}`,
      ...total,
      "",
      ...rows.slice(0, count),
      ...rest,
      FENCE,
    ].join("\n");
  };
  let count = rows.length;
  while (count > 0 && withRows(count).length > MAX_MESSAGE_LENGTH) count--;
  return withRows(count);
}

/** A clan's name must not end the code block or mention anyone. */
function asPlainText(text: string): string {
  return text.replace(/`/g, "'").replace(/@/g, "@\u200b");
}
