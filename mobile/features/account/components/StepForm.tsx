import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ComponentProps, ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Column } from "@/components/ui/layout";
import { t } from "@/locales";

import { describeServerFailure, isWorthRetrying } from "../utils/failureText";

type Props = ComponentProps<typeof Field> & {
  /** The input's test id is this with "-input", and the button's with "-submit". */
  testID: string;
  schema: z.ZodType<string, string>;
  invalidMessage: string;
  submitLabel: string;
  initialText?: string;
  onSubmit: (value: string) => Promise<void>;
};

/** One field, whose value goes to the server. */
export function StepForm({
  testID,
  schema,
  invalidMessage,
  submitLabel,
  initialText = "",
  onSubmit,
  ...input
}: Props): ReactNode {
  const form = useForm({
    defaultValues: { text: initialText },
    resolver: zodResolver(z.object({ text: schema })),
    reValidateMode: "onSubmit",
  });
  const { field, fieldState } = useController({ control: form.control, name: "text" });
  const { mutate, reset, error, isPending } = useMutation({ mutationFn: onSubmit });
  const submit = form.handleSubmit(({ text }) => mutate(text));

  const failure = error ? describeServerFailure(error) : undefined;
  return (
    <Column space="ms">
      <Field
        testID={`${testID}-input`}
        returnKeyType="go"
        value={field.value}
        onChangeText={(text) => {
          form.clearErrors();
          if (error) reset();
          field.onChange(text);
        }}
        onSubmitEditing={() => !isPending && void submit()}
        error={fieldState.error ? invalidMessage : failure}
        {...input}
      />
      <Button
        testID={`${testID}-submit`}
        kind="main"
        label={isWorthRetrying(error) ? t("common.retry") : submitLabel}
        busy={isPending}
        onPress={submit}
      />
    </Column>
  );
}
