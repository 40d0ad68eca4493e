import type { Side, Tally } from "@rivalry/core/rivalry";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Bar } from "@/components/ui/Bar";
import { Column, Row } from "@/components/ui/layout";
import { useIsNarrow } from "@/components/ui/Screen";
import { Txt } from "@/components/ui/Txt";
import { gap } from "@/constants/theme";
import { t } from "@/locales";
import { NO_VALUE } from "@/locales/format";

import { SIDE_TONES, summaryText, type Duel } from "../utils/rivalryText";

type Props = { duel: Duel; tally: Tally; size: "large" | "small" };

/** Two scores around "vs", over a bar of skills won, level and lost. */
export function Scoreboard({ duel, tally, size }: Props): ReactNode {
  const isLarge = size === "large";
  const isNarrow = useIsNarrow();
  const nameKind = isLarge ? "strong" : "label";
  const share = (count: number): number => count / Math.max(1, tally.total);
  const contender = (side: Side, score: number): ReactNode => {
    const align = side === "me" ? "left" : "right";
    return (
      <Column space="none" grow>
        <Txt
          kind={isNarrow ? "small" : nameKind}
          tone={SIDE_TONES[side]}
          align={align}
          tight
          adjustsFontSizeToFit
        >
          {duel[side].name}
        </Txt>
        <Txt kind={isLarge ? "score" : "title"} align={align} tight>
          {tally.total > 0 ? score : NO_VALUE}
        </Txt>
      </Column>
    );
  };
  return (
    <Column>
      <Row space="xs">
        {contender("me", tally.winning)}
        {contender("rival", tally.losing)}
        <Txt kind="caps" tone="quiet" align="center" tight style={styles.versus}>
          {t("rivalry.versus")}
        </Txt>
      </Row>
      <Bar
        parts={[
          { fraction: share(tally.winning), tone: "gold" },
          { fraction: share(tally.level), tone: "outline" },
          { fraction: share(tally.losing), tone: "rival" },
        ]}
      />
      <Row wrap style={styles.summary}>
        <Txt kind={isLarge ? "strong" : "label"} testID={isLarge ? "rivalry-summary" : undefined}>
          {summaryText(tally)}
        </Txt>
        <Txt kind="small" tone="quiet">
          {tally.total > 0 && t(tally.level > 0 ? "rivalry.restWithLevel" : "rivalry.rest", tally)}
        </Txt>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  versus: { position: "absolute", left: "40%", right: "40%", bottom: gap.ms },
  summary: { justifyContent: "space-between", rowGap: 0 },
});
