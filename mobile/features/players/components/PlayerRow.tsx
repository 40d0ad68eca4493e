import { totalLevel, totalXp } from "@rivalry/core/game";
import type { TrackedPlayer } from "@rivalry/core/player";
import { memo, type ReactNode } from "react";

import { Monogram } from "@/components/game/Monogram";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/ListRow";
import { Txt } from "@/components/ui/Txt";
import { useNow } from "@/components/ui/useNow";
import { AGE_REFRESH_MS, lastSyncedText } from "@/features/sync";
import { t } from "@/locales";
import { exact, short } from "@/locales/format";

import { describePlayer, playerTestId, troubleOf } from "../utils/playerText";

type Props = { player: TrackedPlayer; onPress: (player: TrackedPlayer) => void; testID?: string };

export const PlayerRow = memo(function PlayerRow({ player, onPress, testID }: Props): ReactNode {
  const now = useNow(AGE_REFRESH_MS);
  const trouble = troubleOf(player);
  const detail = trouble ?? lastSyncedText(player.lastSyncedAt, now);
  return (
    <ListRow
      testID={testID ?? playerTestId(player)}
      title={player.name}
      detail={detail}
      detailTone={trouble ? "trail" : "quiet"}
      label={`${describePlayer(player)}. ${detail}`}
      onPress={() => onPress(player)}
      before={<Monogram name={player.name} />}
      after={
        <Column space="none">
          <Txt kind="figure" align="right" tight>
            {exact(totalLevel(player.stats))}
          </Txt>
          <Txt kind="small" tone="quiet" align="right" tight>
            {t("game.xp", { amount: short(totalXp(player.stats)) })}
          </Txt>
        </Column>
      }
    />
  );
});
