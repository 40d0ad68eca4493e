import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_CLAN_NAME_LENGTH, clanNameSchema, isClanNameTaken } from "@rivalry/core/clan";
import type { ComponentProps } from "react";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";

import type { Field } from "@/components/ui/Field";
import { useTracker } from "@/data/store";
import { t } from "@/locales";

type ClanNameField = {
  fieldProps: ComponentProps<typeof Field> & { value: string };
  /** The tidied name, or null where it is invalid, which the field then explains. */
  validate: () => Promise<string | null>;
};

export function useClanNameField(initialName: string, clanId?: string): ClanNameField {
  const clans = useTracker((state) => state.clans);
  const schema = z.object({
    name: clanNameSchema.refine((name) => !isClanNameTaken(name, [...clans.values()], clanId)),
  });
  const form = useForm({ defaultValues: { name: initialName }, resolver: zodResolver(schema) });
  const { field, fieldState } = useController({ control: form.control, name: "name" });
  return {
    fieldProps: {
      testID: "clan-name-input",
      label: t("clans.nameLabel"),
      autoCapitalize: "words",
      value: field.value,
      onChangeText: field.onChange,
      error: fieldState.error && describeRefusal(field.value.trim()),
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

function describeRefusal({ length }: string): string {
  if (length === 0) return t("clans.nameEmpty");
  return length > MAX_CLAN_NAME_LENGTH
    ? t("name.tooLong", { limit: MAX_CLAN_NAME_LENGTH, length })
    : t("clans.nameTaken");
}
