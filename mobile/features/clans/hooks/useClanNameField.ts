import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_CLAN_NAME_LENGTH, clanNameSchema } from "@rivalry/core/clan";
import type { ComponentProps } from "react";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";

import type { Field } from "@/components/ui/Field";
import { t } from "@/locales";

const formSchema = z.object({ name: clanNameSchema });

type ClanNameField = {
  fieldProps: ComponentProps<typeof Field> & { value: string };
  /** The tidied name, or null where it is invalid, which the field then explains. */
  validate: () => Promise<string | null>;
};

export function useClanNameField(initialName: string): ClanNameField {
  const form = useForm({ defaultValues: { name: initialName }, resolver: zodResolver(formSchema) });
  const { field, fieldState } = useController({ control: form.control, name: "name" });
  const { length } = field.value.trim();
  const message =
    length === 0
      ? t("clans.nameEmpty")
      : t("name.tooLong", { limit: MAX_CLAN_NAME_LENGTH, length });
  return {
    fieldProps: {
      testID: "clan-name-input",
      label: t("clans.nameLabel"),
      autoCapitalize: "words",
      value: field.value,
      onChangeText: field.onChange,
      error: fieldState.error && message,
    },
    validate: () =>
      new Promise((resolve) =>
        form.handleSubmit(
          ({ name }) => resolve(name),
          () => resolve(null),
        )(),
      ),
  };
}
