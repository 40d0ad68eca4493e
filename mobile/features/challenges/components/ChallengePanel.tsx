import { SECOND_MS } from "@rivalry/core/time";
import { router } from "expo-router";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import Share2 from "lucide-react-native/icons/share-2";
import Swords from "lucide-react-native/icons/swords";
import Unlink from "lucide-react-native/icons/unlink";
import { useEffect, useState, type ReactNode } from "react";

import { EmptyCard } from "@/components/states/StateCard";
import { Button } from "@/components/ui/Button";
import { Txt } from "@/components/ui/Txt";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import type { OpenChallenge } from "@/data/sharing/schema";
import { useServerSync } from "@/data/sharing/serverQuery";
import { shareText } from "@/lib/shareText";
import { t } from "@/locales";
import { dayAndTime } from "@/locales/format";

import { useChallenge } from "../hooks/useChallenge";
import { ChallengeQr } from "./ChallengeQr";

const POLL_MS = 5 * SECOND_MS;
/** iOS drops a share sheet that is opened while ours is still fading in. */
const SHEET_FADE_MS = 500;

type Props = { id: string; sharesAtOnce?: boolean; onLeave: () => void };

/** A sheet's content: the ways to pass a challenge on, and then who accepted it. */
export function ChallengePanel({ id, sharesAtOnce = false, onLeave }: Props): ReactNode {
  const challenge = useChallenge(id);
  if (!challenge) return <EmptyCard icon={Unlink} title={t("accept.gone")} />;
  if (challenge.status === "open")
    return <ShareOptions {...challenge} sharesAtOnce={sharesAtOnce} />;

  const { rivalryId, partnerName: name } = challenge;
  const open = (): void => {
    onLeave();
    if (rivalryId) router.navigate(`/rivalry/${rivalryId}`);
  };
  return (
    <EmptyCard icon={Swords} title={t("challenge.update.accepted", { name })}>
      {rivalryId && <Button kind="main" label={t("challenge.openRivalry")} onPress={open} />}
    </EmptyCard>
  );
}

function ShareOptions({
  url,
  expiresAt,
  sharesAtOnce,
}: OpenChallenge & { sharesAtOnce: boolean }): ReactNode {
  useServerSync(POLL_MS);
  const [showsCode, setShowsCode] = useState(false);
  // A toast would be behind the sheet.
  const [remark, setRemark] = useState("");
  useAnnouncement(remark);

  useEffect(() => {
    if (!sharesAtOnce) return;
    const timer = setTimeout(() => void shareLink(url, "").then(setRemark), SHEET_FADE_MS);
    return () => clearTimeout(timer);
  }, [url, sharesAtOnce]);

  const failed = t("common.shareFailed");
  return (
    <>
      <Txt tone="quiet">{t("challenge.explanation", { when: dayAndTime(expiresAt) })}</Txt>
      <Txt testID="challenge-link" kind="small" selectable>
        {url}
      </Txt>
      <Button
        kind="main"
        icon={Share2}
        label={t("challenge.share")}
        onPress={() => shareLink(url, failed).then(setRemark)}
      />
      {showsCode ? (
        <ChallengeQr url={url} onFailure={() => setRemark(failed)} />
      ) : (
        <Button
          icon={QrCodeIcon}
          label={t("challenge.showQr")}
          onPress={() => setShowsCode(true)}
        />
      )}
      <Txt role="status" kind="small" tone="quiet" align="center">
        {remark || " "}
      </Txt>
    </>
  );
}

function shareLink(url: string, failureText: string): Promise<string> {
  return shareText(url).then(
    (result) => (result === "copied" ? t("common.copied") : ""),
    () => failureText,
  );
}
