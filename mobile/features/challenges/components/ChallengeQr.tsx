import ImageIcon from "lucide-react-native/icons/image";
import { useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import type Svg from "react-native-svg";

import { Button } from "@/components/ui/Button";
import { sharePicture } from "@/lib/sharePicture";
import { t } from "@/locales";

const SIZE_PT = 224;
/** A scanner needs a light margin about four modules wide. */
const MARGIN_PT = 24;

export function ChallengeQr({ url, onFailure }: { url: string; onFailure: () => void }): ReactNode {
  const picture = useRef<Svg | null>(null);
  const share = (): void =>
    picture.current?.toDataURL((png) => sharePicture("challenge.png", png).catch(onFailure));
  return (
    <>
      <View accessible role="img" aria-label={t("challenge.qr")} style={styles.code}>
        <QRCode
          value={url}
          size={SIZE_PT}
          quietZone={MARGIN_PT}
          getRef={(svg) => void (picture.current = svg)}
        />
      </View>
      <Button icon={ImageIcon} label={t("challenge.shareQr")} onPress={share} />
    </>
  );
}

const styles = StyleSheet.create({ code: { alignSelf: "center" } });
