import { GAIN_RANGES, gainPaths, sumOfPaths, type GainRange } from "@rivalry/core/leaderboard";
import type { TrackedPlayer } from "@rivalry/core/player";
import ChartLine from "lucide-react-native/icons/chart-line";
import { useState, type ReactNode } from "react";

import { LineChart } from "@/components/game/chart/LineChart";
import { PeriodPicker } from "@/components/game/PeriodPicker";
import { datesText } from "@/components/game/periodText";
import { EmptyCard, ErrorCard, LoadingCard } from "@/components/states/StateCard";
import { Column } from "@/components/ui/layout";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Sheet } from "@/components/ui/Sheet";
import { Txt } from "@/components/ui/Txt";
import { usePageWidth } from "@/components/ui/usePageWidth";
import type { Tone } from "@/constants/theme";
import { t } from "@/locales";
import { signed } from "@/locales/format";

import { useClanGain } from "../hooks/useClanGain";

const TOP_TONES: readonly Tone[] = ["medalGold", "medalSilver", "medalBronze", "rival", "lead"];

type Props = { name: string; members: readonly TrackedPlayer[]; onClose: () => void };

export function ClanGainSheet({ name, members, onClose }: Props): ReactNode {
  const [range, setRange] = useState<GainRange>("7d");
  return (
    <Sheet title={name} onClose={onClose}>
      <PeriodPicker idPrefix="range" periods={GAIN_RANGES} value={range} onChange={setRange} />
      <GainCharts members={members} range={range} />
    </Sheet>
  );
}

/** Two charts, because on the clan's scale its members' lines would lie flat. */
function GainCharts({ members, range }: Pick<Props, "members"> & { range: GainRange }): ReactNode {
  const width = usePageWidth();
  const { gain, histories, window, hasFailed, retry } = useClanGain(members, range);
  if (hasFailed) return <ErrorCard title={t("leaderboard.unreadable")} onRetry={retry} />;
  if (!histories) return <LoadingCard />;
  if (!gain)
    return (
      <EmptyCard
        icon={ChartLine}
        title={t("leaderboard.folds.noHistory")}
        message={t("leaderboard.noGainsYet")}
      />
    );

  const paths = gainPaths(members, histories, window);
  const clan = { name: t("clanTotals.everyone"), path: sumOfPaths(paths.map(({ path }) => path)) };
  const top = TOP_TONES.flatMap((tone, index) => {
    const member = paths[index];
    return member && index < gain.played ? { ...member, tone } : [];
  });
  const gained = t("game.xp", { amount: signed(gain.xp) });
  return (
    <>
      <Column space="none" testID="clan-gain">
        <Txt kind="heading" tone="gold" tight adjustsFontSizeToFit>
          {gained}
        </Txt>
        <Txt kind="small" tone="quiet">
          {t("clanTotals.played", { ...gain, when: datesText(gain) })}
        </Txt>
        <LineChart
          lines={[{ ...clan, tone: "gold" }]}
          width={width}
          height={140}
          label={t("clanTotals.chartLabel", { gained })}
        />
      </Column>
      {top.length > 0 && (
        <Column space="none" testID="clan-top">
          <SectionTitle title={t("clanTotals.top")} />
          <LineChart
            lines={top}
            width={width}
            height={170}
            label={`${t("clanTotals.top")}: ${top.map((line) => line.name).join(", ")}`}
          />
        </Column>
      )}
    </>
  );
}
