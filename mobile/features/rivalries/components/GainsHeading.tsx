import { olderSharedStart } from "@rivalry/core/rivalry";
import { DAY_MS } from "@rivalry/core/time";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";

import { datesText, sinceText } from "@/components/game/periodText";
import { EmptyCard, ErrorCard, LoadingCard } from "@/components/states/StateCard";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { useGains, type Duel, type Gains } from "@/features/scores";
import { t } from "@/locales";

type Props = { duel: Duel; from: number; read: Gains; onSince: (moment: number) => void };

/** The dates that a period's gains really cover, or why there are none. */
export function GainsHeading({ duel, from, read, onSince }: Props): ReactNode {
  const { history, gains, hasFailed, retry } = read;
  if (hasFailed) return <ErrorCard title={t("rivalry.gains.unreadable")} onRetry={retry} />;
  if (!history) return <LoadingCard />;

  const older = olderSharedStart(history, { from, to: Infinity });
  const offer = older !== null && (
    <SinceOffer duel={duel} from={older} coveredFrom={gains?.covered.from} onSince={onSince} />
  );
  return gains ? (
    <Row>
      <Txt kind="caps" tone="quiet" testID="rivalry-dates" grow>
        {t("rivalry.gains.covered", { dates: datesText(gains.covered) })}
      </Txt>
      {offer}
    </Row>
  ) : (
    <EmptyCard
      icon={Hourglass}
      title={t("rivalry.gains.notEnoughTitle")}
      message={t("rivalry.gains.notEnough")}
    >
      {offer}
    </EmptyCard>
  );
}

type OfferProps = Omit<Props, "read"> & { coveredFrom: number | undefined };

/** One player's older reading helps only if the other was read then too. */
function SinceOffer({ duel, from, coveredFrom = Infinity, onSince }: OfferProps): ReactNode {
  const { gains } = useGains(duel, from);
  if (!gains || gains.covered.from > coveredFrom - DAY_MS) return null;
  return (
    <Button
      testID="since-offer"
      kind="quiet"
      label={sinceText(gains.covered.from)}
      onPress={() => onSince(from)}
    />
  );
}
