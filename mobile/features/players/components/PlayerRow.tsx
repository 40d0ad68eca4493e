import { totalLevel, totalXp } from "@rivalry/core/game";
import type { TrackedPlayer } from "@rivalry/core/player";
import type { ReactNode } from "react";

import { Monogram } from "@/components/game/Monogram";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/ListRow";
import { Txt } from "@/components/ui/Txt";
import type { Tone } from "@/constants/theme";
import { useStaleness } from "@/features/sync";
import { t } from "@/locales";
import { exact, short } from "@/locales/format";

import { describePlayer, playerTestId } from "../utils/playerText";

type Props = {
  player: TrackedPlayer;
  onPress: (player: TrackedPlayer) => void;
  testID?: string;
  /** One line under the name, and the same with its figures in full. */
  note?: { text: string; spoken: string; tone: Tone };
};

export function PlayerRow({ player, onPress, testID, note }: Props): ReactNode {
  const stale = useStaleness()(player);
  return (
    <ListRow
      testID={testID ?? playerTestId(player)}
      title={player.name}
      detail={stale?.text}
      detailTone={stale?.tone}
      label={[describePlayer(player), note?.spoken, stale?.text].filter(Boolean).join(". ")}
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
    >
      {note && (
        <Txt kind="small" tone={note.tone} tight>
          {note.text}
        </Txt>
      )}
    </ListRow>
  );
}
