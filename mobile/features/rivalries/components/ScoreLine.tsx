import type { Side, Tally } from "@rivalry/core/rivalry";
import type { ReactNode } from "react";

import { Bar } from "@/components/ui/Bar";
import { Column, Row } from "@/components/ui/layout";
import { useIsNarrow } from "@/components/ui/Screen";
import { Txt, type TextKind } from "@/components/ui/Txt";
import { sideTone, type Duel } from "@/features/scores";
import { NO_VALUE } from "@/locales/format";

export const SIDE_ALIGN = { me: "left", rival: "right" } as const;

type Props = {
  duel: Duel;
  tally: Tally | undefined;
  kind: TextKind;
  renderSide: (side: Side) => ReactNode;
};

/** The score between the two players, over a bar of skills won, tied and lost. */
export function ScoreLine({ duel, tally, kind, renderSide }: Props): ReactNode {
  const { winning = 0, level = 0, losing = 0, total = 0 } = tally ?? {};
  const share = (count: number): number => count / Math.max(1, total);
  return (
    <Column space="xs">
      <Row>
        {renderSide("me")}
        <Txt kind={kind} tight aria-hidden>
          {total > 0 ? `${winning}–${losing}` : NO_VALUE}
        </Txt>
        {renderSide("rival")}
      </Row>
      <Bar
        thin={kind === "figure"}
        parts={[
          { fraction: share(winning), tone: sideTone(duel, "me") },
          { fraction: share(level), tone: null },
          { fraction: share(losing), tone: sideTone(duel, "rival") },
        ]}
      />
    </Column>
  );
}

export function SideName({
  duel,
  side,
  grow,
}: {
  duel: Duel;
  side: Side;
  grow?: boolean;
}): ReactNode {
  return (
    <Txt
      kind={useIsNarrow() ? "small" : "label"}
      tone={sideTone(duel, side)}
      align={SIDE_ALIGN[side]}
      numberOfLines={2}
      tight
      grow={grow}
    >
      {duel[side].name}
    </Txt>
  );
}
