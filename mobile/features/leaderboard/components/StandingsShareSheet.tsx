import { slugOf } from "@rivalry/core/game";
import type { ReactNode } from "react";

import { ShareSheet } from "@/components/share/ShareSheet";
import { t } from "@/locales";

import { postText, type Post } from "../utils/postText";
import { StandingsPicture, layOutPicture } from "./StandingsPicture";

export function StandingsShareSheet({
  onClose,
  ...post
}: Post & { onClose: () => void }): ReactNode {
  return (
    <ShareSheet
      title={t("leaderboard.share")}
      fileName={slugOf(`${post.title} standings`).replace(/^-/, "")}
      text={postText(post)}
      csv={post.csv}
      pictureHeight={layOutPicture(post).height}
      onClose={onClose}
    >
      <StandingsPicture post={post} />
    </ShareSheet>
  );
}
