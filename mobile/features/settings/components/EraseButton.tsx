import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";

import { ask, confirmLoss } from "@/components/ui/ask";
import { Button } from "@/components/ui/Button";
import { toast } from "@/components/ui/toast";
import { eraseOnPhone, eraseOnServer, mayHaveServerRecords } from "@/data/sharing/erase";
import { describeServerFailure, withSignIn } from "@/features/account";
import { t } from "@/locales";

export function EraseButton(): ReactNode {
  const { mutate, isPending } = useMutation({
    mutationFn: erase,
    onError: () => toast(t("settings.erase.phoneFailed")),
  });

  async function confirm(): Promise<void> {
    const message = t(`settings.erase.${mayHaveServerRecords() ? "messageWithServer" : "message"}`);
    if (await confirmLoss(t("settings.erase.title"), message, t("settings.erase.confirm")))
      mutate();
  }

  return (
    <Button
      testID="delete-all"
      kind="danger"
      icon={Trash}
      label={t("settings.erase.action")}
      busy={isPending}
      onPress={confirm}
    />
  );
}

/** The server goes first, since afterwards the phone would not know that it had records there. */
async function erase(): Promise<void> {
  if (mayHaveServerRecords() && !(await clearServer())) return;
  await eraseOnPhone();
  router.dismissTo("/");
  toast(t("settings.erase.done"));
}

/** True where the phone is to be cleared next. */
async function clearServer(): Promise<boolean> {
  const cause = await withSignIn(eraseOnServer).then(
    (result) => (result === null ? t("settings.erase.notSignedIn") : null),
    describeServerFailure,
  );
  if (cause === null) return true;

  const answer = await ask({
    title: t("settings.erase.serverFailed"),
    message: t("settings.erase.phoneUntouched", { cause }),
    answers: [
      { value: "retry", label: t("common.retry"), kind: "main" },
      { value: "phone", label: t("settings.erase.phoneOnly"), kind: "danger" },
    ],
  });
  return answer === "retry" ? clearServer() : answer === "phone";
}
