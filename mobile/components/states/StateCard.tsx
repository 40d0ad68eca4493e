import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Txt } from "@/components/ui/Txt";
import { corner, gap, palette } from "@/constants/theme";
import { t } from "@/locales";

type Props = {
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
};

export function EmptyCard({ icon: Icon, ...rest }: Props & { icon: LucideIcon }): ReactNode {
  return <StateCard mark={<Icon color={palette.gold} size={24} />} {...rest} />;
}

export function ErrorCard({
  onRetry,
  children,
  ...rest
}: Props & { onRetry?: () => void }): ReactNode {
  return (
    <StateCard mark={<CircleAlert color={palette.trail} size={24} />} {...rest}>
      {onRetry && <Button kind="main" label={t("common.retry")} onPress={onRetry} />}
      {children}
    </StateCard>
  );
}

export function LoadingCard({ title = t("common.loading") }: { title?: string }): ReactNode {
  return <StateCard mark={<ActivityIndicator aria-hidden color={palette.gold} />} title={title} />;
}

function StateCard({ mark, title, message, children }: Props & { mark: ReactNode }): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.mark}>{mark}</View>
      <Txt kind="figure" align="center">
        {title}
      </Txt>
      {message ? (
        <Txt kind="note" tone="quiet" align="center">
          {message}
        </Txt>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: gap.lg },
  mark: {
    alignSelf: "center",
    padding: gap.ms,
    borderRadius: corner.pill,
    backgroundColor: palette.raised,
  },
});
