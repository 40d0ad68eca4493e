import type { EventType, FeedRow } from "@rivalry/core/feed";
import { router } from "expo-router";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { SkillIcon } from "@/components/game/SkillIcon";
import { surfaces } from "@/components/ui/Card";
import { Column, Row, spokenAs } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { gap, palette, type Tone } from "@/constants/theme";
import { useTracker } from "@/data/store";

import { describeRow, pathOfRow } from "../utils/rowText";

const EDGES: Record<EventType, Tone> = {
  levelUp: "outline",
  milestone: "gold",
  raceResult: "lead",
  leadChange: "rival",
  competitionResult: "gold",
};

export function EventCard({ row, when }: { row: FeedRow; when: string }): ReactNode {
  const path = useTracker((state) => pathOfRow(row, state));
  const { title, detail } = useTracker(useShallow((state) => describeRow(row, state)));
  const label = `${title}. ${detail}, ${when}`;
  const frame = { testID: "feed-row", style: [surfaces.card, styles.card] };
  const content = (
    <>
      <View style={[styles.edge, { backgroundColor: palette[EDGES[row.type]] }]} />
      {"skillKey" in row ? (
        <SkillIcon skill={row.skillKey} size={22} />
      ) : (
        <Trophy color={palette.gold} size={22} />
      )}
      <Column space="none" grow>
        <Row style={styles.top}>
          <Txt kind="strong" grow>
            {title}
          </Txt>
          <Txt kind="tiny" tone="quiet" tight>
            {when}
          </Txt>
        </Row>
        <Txt kind="small" tone="quiet">
          {detail}
        </Txt>
      </Column>
    </>
  );
  return path === null ? (
    <View {...frame} {...spokenAs(label)}>
      {content}
    </View>
  ) : (
    <Touchable {...frame} label={label} onPress={() => router.navigate(path)}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: gap.ms,
    padding: gap.ms,
    paddingLeft: gap.md,
    marginBottom: gap.sm,
    overflow: "hidden",
  },
  top: { alignItems: "baseline" },
  edge: { position: "absolute", top: 0, bottom: 0, left: 0, width: 3 },
});
