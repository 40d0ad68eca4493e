import { OVERALL_METRIC, metricName } from "@rivalry/core/game";
import { gainPath, type History, type MetricGain } from "@rivalry/core/history";
import type { TrackedPlayer } from "@rivalry/core/player";
import type { Week } from "@rivalry/core/week";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { openChart } from "@/components/game/chartPath";
import { MetricIcon } from "@/components/game/MetricIcon";
import { Sparkline } from "@/components/game/Sparkline";
import { Column, Row } from "@/components/ui/layout";
import { useIsNarrow } from "@/components/ui/Screen";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { useRowScale } from "@/components/ui/useRowScale";
import { gap, palette } from "@/constants/theme";
import { useMinute } from "@/data/history/useHistory";
import { useWeek } from "@/data/history/useWeek";
import { t } from "@/locales";
import { short, signed } from "@/locales/format";

import { describeWeek, topSkills, type WeekText } from "../utils/weekText";

/** Kept whatever it shows, so that nothing moves when the figures arrive. */
const HEIGHT_PT = 132;

export function MyWeek({ me }: { me: TrackedPlayer }): ReactNode {
  const now = useMinute();
  const read = useWeek(me);
  const { history, week } = read;
  const isNarrow = useIsNarrow();
  const minHeight = HEIGHT_PT * useRowScale();
  const text = describeWeek(read, now);
  return (
    <Touchable
      testID="my-week"
      label={text.spoken}
      onPress={() => openChart(me.id, OVERALL_METRIC, { range: "7d", since: week?.since })}
      style={{ minHeight }}
    >
      <Row space="xs">
        <Txt kind="caps" tone="gold" tight>
          {text.title}
        </Txt>
        <ChevronRight color={palette.gold} size={14} />
      </Row>
      {text.message ? (
        <Column space="xs" style={styles.message}>
          <Txt kind={isNarrow ? "figure" : "heading"} tight>
            {text.message.title}
          </Txt>
          <Txt kind="note" tone="quiet" tight numberOfLines={5}>
            {text.message.detail}
          </Txt>
        </Column>
      ) : (
        week && history && <Gains week={week} history={history} text={text} />
      )}
    </Touchable>
  );
}

type GainsProps = { week: Week; history: History; text: WeekText };

function Gains({ week, history, text }: GainsProps): ReactNode {
  const isNarrow = useIsNarrow();
  const { overall } = week;
  const path = overall ? gainPath(history.series(OVERALL_METRIC), overall) : [];
  return (
    <>
      <Row>
        <Txt kind={isNarrow ? "title" : "score"} tight grow adjustsFontSizeToFit>
          {text.figure}
          <Txt kind="figure" tone="quiet" tight>{` ${t("home.week.unit")}`}</Txt>
        </Txt>
        <Sparkline path={path} width={isNarrow ? 64 : 88} height={36} />
      </Row>
      <Txt kind="small" tone="quiet" tight adjustsFontSizeToFit>
        {text.facts}
      </Txt>
      <Row style={styles.skills}>
        {topSkills(week).map((skill) => (
          <TopSkill key={skill.metric.key} {...skill} />
        ))}
      </Row>
    </>
  );
}

function TopSkill({ metric, gain }: MetricGain): ReactNode {
  return (
    <Column space="none" style={styles.skill}>
      <Row space="xs">
        <MetricIcon metric={metric} size={16} />
        <Txt kind="label" tight grow adjustsFontSizeToFit>
          {signed(gain.amount, short)}
        </Txt>
      </Row>
      <Txt kind="tiny" tone="quiet" tight>
        {metricName(metric)}
      </Txt>
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: "center" },
  skills: { marginTop: "auto", paddingTop: gap.sm, gap: 0 },
  skill: { width: "33%" },
});
