import Share2 from "lucide-react-native/icons/share-2";
import { useState, type ReactNode } from "react";

import { ShareSheet } from "@/components/share/ShareSheet";
import { RoundButton } from "@/components/ui/RoundButton";
import { t } from "@/locales";

import type { Contest } from "../utils/contest";
import { scoreline } from "../utils/scoreline";
import { ScorePicture, pictureHeight } from "./ScorePicture";

export function ShareButton({ contest }: { contest: Contest | null }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const title = t("rivalry.share.title");
  return (
    <>
      <RoundButton
        testID="share-rivalry"
        icon={Share2}
        disabled={!contest}
        label={title}
        onPress={() => setOpen(true)}
      />
      {isOpen && contest && (
        <ShareSheet
          title={title}
          fileName="rivalry"
          text={scoreline(contest)}
          pictureHeight={pictureHeight(contest)}
          onClose={() => setOpen(false)}
        >
          <ScorePicture contest={contest} />
        </ShareSheet>
      )}
    </>
  );
}
