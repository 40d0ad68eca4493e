import Share2 from "lucide-react-native/icons/share-2";
import type { ReactNode } from "react";

import { RoundButton } from "@/components/ui/RoundButton";
import { shareWithToast } from "@/components/ui/toast";
import { t } from "@/locales";

import type { Board } from "../hooks/useLeaderboard";
import { standingsMessage } from "../utils/standingsMessage";

export function ShareLeaderboardButton({
  title,
  board: { standings, measure },
}: {
  title: string;
  board: Board;
}): ReactNode {
  return (
    <RoundButton
      icon={Share2}
      label={t("board.share.action")}
      disabled={standings[0]?.place !== 1}
      onPress={() => shareWithToast(standingsMessage(title, standings, measure))}
    />
  );
}
