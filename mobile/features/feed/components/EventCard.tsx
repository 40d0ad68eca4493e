import type { EventType, FeedRow } from "@rivalry/core/feed";
import { lightFormat } from "date-fns/lightFormat";
import { router } from "expo-router";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SkillIcon } from "@/components/game/SkillIcon";
import { surfaces } from "@/components/ui/Card";
import { Column, spokenAs } from "@/components/ui/layout";
import { Touchable } from "@/components/ui/Touchable";
import { Txt } from "@/components/ui/Txt";
import { gap, palette, type Tone } from "@/constants/theme";

import { describeRow, pathOfRow, type Contests } from "../utils/rowText";

const TONES: Record<EventType, Record<"edge" | "detail", Tone>> = {
  levelUp: { edge: "outline", detail: "ink" },
  milestone: { edge: "gold", detail: "goldLight" },
  raceResult: { edge: "gold", detail: "quiet" },
  leadChange: { edge: "rival", detail: "quiet" },
  competitionResult: { edge: "gold", detail: "quiet" },
};

type Props = { row: FeedRow; contests: Contests; now: number };

export function EventCard({ row, contests, now }: Props): ReactNode {
  const path = pathOfRow(row, contests, now);
  const { title, detail } = describeRow(row, contests);
  const when = lightFormat(row.occurredAt, "HH:mm");
  const label = `${title}: ${detail}, ${when}`;
  const frame = { testID: "feed-row", style: [surfaces.card, styles.card] };
  const content = (
    <>
      <View style={[styles.edge, { backgroundColor: palette[TONES[row.type].edge] }]} />
      {"skillKey" in row ? (
        <SkillIcon skill={row.skillKey} size={22} />
      ) : (
        <Trophy color={palette.gold} size={22} />
      )}
      <Column space="none" grow>
        <Txt kind="strong">{title}</Txt>
        <Txt kind="note" tone={TONES[row.type].detail}>
          {detail}
        </Txt>
      </Column>
      <Txt kind="tiny" tone="quiet" tight>
        {when}
      </Txt>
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
  edge: { position: "absolute", top: 0, bottom: 0, left: 0, width: 3 },
});
