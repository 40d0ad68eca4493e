import { useMutation } from "@tanstack/react-query";
import ImageIcon from "lucide-react-native/icons/image";
import Table from "lucide-react-native/icons/table";
import Type from "lucide-react-native/icons/type";
import { useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type Svg from "react-native-svg";

import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/Sheet";
import { Txt } from "@/components/ui/Txt";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { usePageWidth } from "@/components/ui/usePageWidth";
import { corner } from "@/constants/theme";
import { offerFile } from "@/lib/files";
import { sharePicture } from "@/lib/sharePicture";
import { shareText } from "@/lib/shareText";
import { svgToPng } from "@/lib/svgToPng";
import { t } from "@/locales";

import { PICTURE_WIDTH, Picture } from "./Picture";

type Props = {
  title: string;
  /** Without its extension. */
  fileName: string;
  /** What the picture says, as a message. */
  text: string;
  csv?: () => string;
  pictureHeight: number;
  /** The picture's SVG elements. */
  children: ReactNode;
  onClose: () => void;
};

/** Shows a picture, and offers to share it, its text or its table. */
export function ShareSheet(props: Props): ReactNode {
  const { title, fileName, text, csv, pictureHeight, children, onClose } = props;
  const picture = useRef<Svg>(null);
  const widthPt = Math.min(usePageWidth(), PICTURE_WIDTH);
  const sharing = useMutation({ mutationFn: (send: () => Promise<unknown>) => send() });
  // A toast would be behind the sheet.
  const copied = sharing.data === "copied" ? t("common.copied") : "";
  const remark = sharing.isError ? t("common.shareFailed") : copied;
  useAnnouncement(remark);

  function share(send: () => Promise<unknown>): void {
    if (!sharing.isPending) sharing.mutate(send);
  }

  async function sendPicture(): Promise<void> {
    if (picture.current) await sharePicture(`${fileName}.png`, await svgToPng(picture.current));
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View accessible role="img" aria-label={t("share.preview")} style={styles.preview}>
        <Picture ref={picture} height={pictureHeight} shownWidthPt={widthPt}>
          {children}
        </Picture>
      </View>
      <Column>
        <Button
          testID="share-picture"
          kind="main"
          icon={ImageIcon}
          label={t("share.picture")}
          onPress={() => share(sendPicture)}
        />
        <Row wrap>
          <Button
            grow
            testID="share-text"
            icon={Type}
            label={t("share.text")}
            onPress={() => share(() => shareText(text))}
          />
          {csv && (
            <Button
              grow
              testID="share-csv"
              icon={Table}
              label={t("share.csv")}
              onPress={() => share(() => offerFile(`${fileName}.csv`, async (add) => add(csv())))}
            />
          )}
        </Row>
        <Txt role="status" kind="small" tone="quiet" align="center">
          {remark || " "}
        </Txt>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: "center", borderRadius: corner.card, overflow: "hidden" },
});
