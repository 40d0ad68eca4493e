import { useMutation } from "@tanstack/react-query";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { t } from "@/locales";

import { eraseAll } from "../utils/eraseAll";

export function EraseButton(): ReactNode {
  const { mutate, isPending } = useMutation({ mutationFn: eraseAll });
  return (
    <Button
      testID="delete-all"
      kind="danger"
      icon={Trash}
      label={t("settings.erase.action")}
      busy={isPending}
      onPress={() => mutate()}
    />
  );
}
