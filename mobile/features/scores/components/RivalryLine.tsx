import { slugOf } from "@rivalry/core/game";
import { leaderOf, type Rivalry } from "@rivalry/core/rivalry";
import { router } from "expo-router";
import Swords from "lucide-react-native/icons/swords";
import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { Txt } from "@/components/ui/Txt";
import { palette } from "@/constants/theme";
import { useStaleness } from "@/features/sync";
import { t } from "@/locales";
import { NO_VALUE } from "@/locales/format";

import { useDuel, type Duel } from "../hooks/useDuel";
import { useWeekScore } from "../hooks/useGains";
import { scoreText, summaryText } from "../utils/scoreText";
import { favourTone } from "../utils/tones";

/** A rivalry in one row: its score, over any trouble or else the week's score. */
export function RivalryLine({ rivalry }: { rivalry: Rivalry }): ReactNode {
  const duel = useDuel(rivalry);
  return duel && <Line id={rivalry.id} duel={duel} />;
}

function Line({ id, duel }: { id: string; duel: Duel }): ReactNode {
  const { me, rival, isMine, totals } = duel;
  const week = useWeekScore(duel);
  const stalenessOf = useStaleness();
  const stale = [rival, me].find(stalenessOf);
  const staleness = stale && stalenessOf(stale);
  const note = staleness && t("sync.named", { name: stale.name, note: staleness.text });

  const tally = totals.skillTally;
  const title = t(isMine ? "score.against" : "score.pair", { me: me.name, rival: rival.name });
  const summary = summaryText(duel, tally, "totals");
  return (
    <ListRow
      testID={`home-rivalry-${slugOf(rival.nameKey)}`}
      label={[title, summary, week?.text, note].filter(Boolean).join(". ")}
      title={title}
      detail={note ?? week?.text ?? summary}
      detailTone={staleness?.tone}
      before={<Swords color={palette.rival} size={22} />}
      after={
        <Txt kind="figure" tone={favourTone(duel, leaderOf(tally.winning - tally.losing))} tight>
          {tally.total > 0 ? scoreText(tally) : NO_VALUE}
        </Txt>
      }
      onPress={() => router.navigate(`/rivalry/${id}`)}
    />
  );
}
