import type { Clan } from "@rivalry/core/clan";
import { slugOf } from "@rivalry/core/game";
import { clanGain } from "@rivalry/core/leaderboard";
import { needsUser } from "@rivalry/core/player";
import { router } from "expo-router";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { Txt } from "@/components/ui/Txt";
import { palette } from "@/constants/theme";
import { membersOf } from "@/data/clans";
import { useHistories, useRangeWindow } from "@/data/history/useHistory";
import { usePlayers } from "@/data/usePlayers";
import { weekText } from "@/features/scores";
import { useStaleness } from "@/features/sync";
import { t } from "@/locales";
import { short, signed } from "@/locales/format";

/** Kept from the start, so that a long name does not wrap anew when the gain arrives. */
const GAIN_WIDTH_PT = 84;

export function ClanLine({ clan }: { clan: Clan }): ReactNode {
  const members = membersOf(clan, usePlayers());
  const stalenessOf = useStaleness();
  const week = useRangeWindow("7d");
  const { histories } = useHistories(members, week.from);
  const gain = histories && clanGain(members, histories, week);

  // A member who is not found would make the whole clan look as old as their last reading.
  const readable = members.filter((member) => !needsUser(member));
  const [oldest] = readable.sort((a, b) => (a.lastSyncedAt ?? 0) - (b.lastSyncedAt ?? 0));
  const stale = oldest && stalenessOf(oldest);
  const toFix = members.length - readable.length;
  const trouble = [toFix > 0 && t("sync.toFix", { count: toFix }), stale?.text]
    .filter(Boolean)
    .join(". ");

  const xp = gain?.xp ?? 0;
  const summary = gain?.xp
    ? t("home.played", { played: gain.played, counted: gain.counted, when: weekText(gain) })
    : t("home.members", { count: members.length });
  return (
    <ListRow
      testID={`home-clan-${slugOf(clan.name)}`}
      label={[clan.name, xp > 0 && t("game.xp", { amount: signed(xp) }), summary, trouble]
        .filter(Boolean)
        .join(". ")}
      title={clan.name}
      detail={trouble}
      detailTone={toFix > 0 ? "trail" : stale?.tone}
      before={<Users color={palette.gold} size={22} />}
      after={
        <Txt kind="figure" align="right" tight style={{ minWidth: GAIN_WIDTH_PT }}>
          {xp > 0 && signed(xp, short)}
        </Txt>
      }
      onPress={() => router.navigate(`/clan/${clan.id}`)}
    >
      <Txt kind="small" tone="quiet" tight adjustsFontSizeToFit>
        {summary}
      </Txt>
    </ListRow>
  );
}
