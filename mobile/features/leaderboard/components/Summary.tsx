import type { Period } from "@rivalry/core/leaderboard";
import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { sinceText } from "@/components/game/periodText";
import { EmptyCard, ErrorCard, LoadingCard } from "@/components/states/StateCard";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/layout";
import { toast } from "@/components/ui/toast";
import { Txt } from "@/components/ui/Txt";
import { gap } from "@/constants/theme";
import { StaleNote } from "@/features/sync";
import { t } from "@/locales";

import type { ListedRow, Listing } from "../utils/listing";

type Props = {
  listing: Listing | null;
  /** Given where the history could not be read. */
  onRetry: (() => void) | null;
  onPeriod: (period: Period) => void;
};

/** What the rows below add up to and cover, or why there are none. */
export function Summary({ listing, onRetry, onPeriod }: Props): ReactNode {
  if (!listing)
    return onRetry ? (
      <ErrorCard title={t("leaderboard.unreadable")} onRetry={onRetry} />
    ) : (
      <LoadingCard />
    );

  const { rows, typical, total, caption, empty, since, isCopyable } = listing;
  const sinceButton = since && (
    <Button
      testID="gains-since"
      kind={empty ? "main" : "quiet"}
      label={sinceText(since.from)}
      onPress={() => onPeriod(since)}
    />
  );
  if (empty) {
    return (
      <EmptyCard icon={Trophy} {...empty}>
        {sinceButton}
      </EmptyCard>
    );
  }

  return (
    <Row>
      <Column space="none" grow>
        <Row wrap space="none" style={styles.apart}>
          {total ? (
            <Txt testID="gains-total" kind="label">
              {total}
            </Txt>
          ) : null}
          {caption ? (
            <Txt kind="small" tone="quiet">
              {caption}
            </Txt>
          ) : null}
        </Row>
        {typical && <StaleNote players={[typical]} />}
      </Column>
      {sinceButton}
      {isCopyable && (
        <Button
          testID="copy-names"
          kind="quiet"
          icon={Copy}
          label={t("lastProgress.copy")}
          onPress={() => void copyNames(rows)}
        />
      )}
    </Row>
  );
}

async function copyNames(rows: readonly ListedRow[]): Promise<void> {
  const names = rows.map(({ player }) => player.name).join("\n");
  const wasCopied = await setStringAsync(names).catch(() => false);
  toast(t(wasCopied ? "common.copied" : "lastProgress.copyFailed"));
}

const styles = StyleSheet.create({
  apart: { justifyContent: "space-between", columnGap: gap.sm },
});
