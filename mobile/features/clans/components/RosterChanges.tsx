import type { Rename } from "@rivalry/core/clan";
import type { ReactNode } from "react";

import { Notice } from "@/components/states/Notice";
import { Bar } from "@/components/ui/Bar";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { CheckRow } from "@/components/ui/CheckRow";
import { Column, Row } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { gap, type Tone } from "@/constants/theme";
import { describeFailure } from "@/features/sync";
import { t } from "@/locales";
import { ago, short } from "@/locales/format";

import type { JoinerLookups } from "../hooks/useJoinerReadings";

const TONES = { joined: "lead", left: "trail", renamed: "gold" } satisfies Record<string, Tone>;

type CardProps = { kind: keyof typeof TONES; count: number; children: ReactNode };

export function ChangeCard({ kind, count, children }: CardProps): ReactNode {
  if (count === 0) return null;
  return (
    <Card testID={`roster-${kind}`} style={{ gap: gap.sm }}>
      <Row>
        <Txt kind="figure" role="heading" aria-level={2} grow>
          {t(`rosterUpdate.${kind}`)}
        </Txt>
        <Txt kind="figure" tone={TONES[kind]}>
          {count}
        </Txt>
      </Row>
      {children}
    </Card>
  );
}

type RowProps = { rename: Rename; isChecked: boolean; onChange: (isChecked: boolean) => void };

export function RenameRow({ rename: { leaver, joiner, xpApart }, ...rest }: RowProps): ReactNode {
  const facts = { xp: short(xpApart), ago: ago(leaver.lastSyncedAt ?? 0, joiner.readAt) };
  return (
    <CheckRow
      title={t("rosterUpdate.pair", { from: leaver.name, to: joiner.name })}
      detail={t(xpApart === 0 ? "rosterUpdate.sameStats" : "rosterUpdate.xpApart", facts)}
      {...rest}
    />
  );
}

export function LookupStatus({ lookups }: { lookups: JoinerLookups }): ReactNode {
  const { readings, total, isBusy, failure, retry } = lookups;
  const done = readings.size;
  if (done === total) return null;
  if (failure && !isBusy) {
    return (
      <Notice
        title={t("rosterUpdate.unchecked", { count: total - done })}
        message={describeFailure(failure)}
      >
        <Button grow label={t("common.retry")} onPress={retry} />
      </Notice>
    );
  }
  const label = t("rosterUpdate.checking", { done, total });
  return (
    <Column space="xs">
      <Txt kind="small">{label}</Txt>
      <Bar thin label={label} parts={[{ fraction: done / total, tone: "gold" }]} />
    </Column>
  );
}
