import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Row } from "@/components/ui/layout";
import { RoundButton } from "@/components/ui/RoundButton";
import { Txt } from "@/components/ui/Txt";
import { useRowScale } from "@/components/ui/useFixedRows";
import { gap, textStyles, type Tone } from "@/constants/theme";
import { t } from "@/locales";

export type ReadoutRow = {
  name: string;
  tone: Tone;
  value: string;
  /** Goes under the name. An empty one keeps its room, so that the chart never moves under a finger. */
  detail?: string;
};

/** What a chart says of one moment or bar. */
export type ReadoutText = { title: string; rows: readonly ReadoutRow[]; detailLines?: number };

type Props = ReadoutText & {
  canGoBack: boolean;
  canGoOn: boolean;
  onStep: (by: number) => void;
  onDelete?: () => void;
};

export function Readout({ title, rows, detailLines = 1, ...controls }: Props): ReactNode {
  const height = detailLines * textStyles.small.lineHeight * useRowScale();
  return (
    <View testID="chart-readout">
      <Row space="none" style={styles.head}>
        <Txt kind="label" tight grow>
          {title}
        </Txt>
        <Controls {...controls} />
      </Row>
      {rows.map(({ name, tone, value, detail }) => (
        <View key={name}>
          <Row>
            <Txt kind="label" tone={tone} tight grow>
              {name}
            </Txt>
            <Txt kind="label" tight>
              {value}
            </Txt>
          </Row>
          {detail !== undefined && (
            <Txt kind="small" tone="quiet" tight numberOfLines={detailLines} style={{ height }}>
              {detail}
            </Txt>
          )}
        </View>
      ))}
    </View>
  );
}

function Controls(props: Omit<Props, keyof ReadoutText>): ReactNode {
  const { canGoBack, canGoOn, onStep, onDelete } = props;
  return (
    <>
      {onDelete && (
        <RoundButton
          testID="delete-snapshot"
          icon={Trash}
          label={t("snapshot.delete")}
          onPress={onDelete}
          style={styles.rare}
        />
      )}
      <RoundButton
        testID="chart-earlier"
        icon={ChevronLeft}
        label={t("chart.earlier")}
        disabled={!canGoBack}
        onPress={() => onStep(-1)}
      />
      <RoundButton
        testID="chart-later"
        icon={ChevronRight}
        label={t("chart.later")}
        disabled={!canGoOn}
        onPress={() => onStep(1)}
      />
    </>
  );
}

const styles = StyleSheet.create({ head: { marginRight: -gap.ms }, rare: { opacity: 0.65 } });
