import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/layout";
import { Txt } from "@/components/ui/Txt";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { gap, palette } from "@/constants/theme";

type Props = {
  testID?: string;
  title: string;
  message?: string;
  /** A quiet button beside the text. */
  action?: ReactNode;
  /** Buttons under it. */
  children?: ReactNode;
};

/** Something is wrong, but the screen around it still works. */
export function Notice({ testID, title, message, action, children }: Props): ReactNode {
  useAnnouncement(title);
  return (
    <Card testID={testID} style={styles.card}>
      <Row space="ms" style={styles.top}>
        <TriangleAlert color={palette.trail} size={20} />
        <Column space="xs" grow>
          <Txt kind="label" role="alert">
            {title}
          </Txt>
          {message ? (
            <Txt kind="small" tone="quiet">
              {message}
            </Txt>
          ) : null}
        </Column>
        {action}
      </Row>
      {children ? <Row wrap>{children}</Row> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: gap.ms, borderColor: palette.hairline },
  top: { alignItems: "flex-start" },
});
