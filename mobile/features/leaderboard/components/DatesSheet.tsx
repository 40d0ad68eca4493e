import type { TimeWindow } from "@rivalry/core/history";
import { DAY_MS } from "@rivalry/core/time";
import { endOfDay } from "date-fns/endOfDay";
import { startOfDay } from "date-fns/startOfDay";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { DateInput } from "@/components/ui/DateInput";
import { ErrorText } from "@/components/ui/Field";
import { Row } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/Sheet";
import { Txt } from "@/components/ui/Txt";
import { t } from "@/locales";

type Props = {
  chosen: TimeWindow | null;
  onChoose: (window: TimeWindow) => void;
  onClose: () => void;
};

/** Asks for a first and a last day, which both count in full. */
export function DatesSheet({ chosen, onChoose, onClose }: Props): ReactNode {
  const [now] = useState(Date.now);
  const { from, to } = chosen ?? { from: now - 6 * DAY_MS, to: now };
  const [days, setDays] = useState({ from, to: Math.min(to, now) });
  const [wasSubmitted, setSubmitted] = useState(false);
  const window = { from: startOfDay(days.from).getTime(), to: endOfDay(days.to).getTime() };
  const problem = findProblem(window, now);

  function submit(): void {
    setSubmitted(true);
    if (problem) return;
    onClose();
    onChoose(window);
  }

  return (
    <Sheet title={t("period.dates")} onClose={onClose}>
      {(["from", "to"] as const).map((end) => (
        <Row key={end}>
          <Txt kind="strong" grow aria-hidden>
            {t(`twoDates.${end}`)}
          </Txt>
          <DateInput
            testID={`dates-${end}`}
            label={t(`twoDates.${end}`)}
            value={days[end]}
            latest={now}
            onChange={(moment) => setDays((before) => ({ ...before, [end]: moment }))}
          />
        </Row>
      ))}
      {wasSubmitted && problem ? (
        <ErrorText message={t(`twoDates.${problem}`)} />
      ) : (
        <Txt kind="small" tone="quiet">
          {t("twoDates.hint")}
        </Txt>
      )}
      <Button testID="dates-submit" kind="main" label={t("twoDates.submit")} onPress={submit} />
    </Sheet>
  );
}

function findProblem(
  { from, to }: TimeWindow,
  now: number,
): "missing" | "reversed" | "future" | null {
  if (Number.isNaN(from + to)) return "missing";
  if (from > now) return "future";
  return from > to ? "reversed" : null;
}
