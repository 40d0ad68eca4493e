import { zodResolver } from "@hookform/resolvers/zod";
import { findNameProblem, playerNameSchema } from "@rivalry/core/game";
import { useEffect, useRef, type ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { ignoreSaveError } from "@/data/transact";
import { t } from "@/locales";

import { describeNameProblem } from "../utils/playerText";

const formSchema = z.object({ name: playerNameSchema });

type Props = {
  label: string;
  submitLabel: string;
  /** The input's test id is this with "-input", and the button's with "-submit". */
  testID: string;
  initialName?: string;
  autoFocus?: boolean;
  isMain?: boolean;
  onFocusChange?: (isFocused: boolean) => void;
  /**
   * Gets a valid name, and a signal that aborts when the form is closed. Gives a message to show
   * under the field, or null to clear the field.
   */
  onSubmit: (name: string, signal: AbortSignal) => Promise<string | null>;
};

export function NameForm({
  label,
  submitLabel,
  testID,
  initialName = "",
  autoFocus,
  isMain = true,
  onFocusChange,
  onSubmit,
}: Props): ReactNode {
  const form = useForm({
    defaultValues: { name: initialName },
    resolver: zodResolver(formSchema),
    reValidateMode: "onSubmit",
  });
  const { field, fieldState } = useController({ control: form.control, name: "name" });
  const { isSubmitting } = form.formState;

  const submission = useRef<AbortController>(null);
  useEffect(() => () => submission.current?.abort(), []);

  async function submitValid({ name }: { name: string }): Promise<void> {
    submission.current = new AbortController();
    const typed = form.getValues("name");
    const message = await onSubmit(name, submission.current.signal).catch(ignoreSaveError);
    if (message !== null)
      form.setError("name", { message: message ?? t("storage.writeFailed.title") });
    // The next name may have been typed while this one was looked up.
    else if (form.getValues("name") === typed) form.setValue("name", "");
  }
  const submit = (): Promise<void> => form.handleSubmit(submitValid)();

  const problem = fieldState.error && findNameProblem(field.value);
  return (
    <Field
      testID={`${testID}-input`}
      label={label}
      placeholder={t("name.placeholder")}
      autoComplete="off"
      autoFocus={autoFocus}
      returnKeyType="go"
      onFocus={() => onFocusChange?.(true)}
      onBlur={() => onFocusChange?.(false)}
      value={field.value}
      onChangeText={(text) => {
        form.clearErrors();
        field.onChange(text);
      }}
      onSubmitEditing={() => !isSubmitting && void submit()}
      error={problem ? describeNameProblem(problem) : fieldState.error?.message}
      after={
        <Button
          testID={`${testID}-submit`}
          kind={isMain ? "main" : "plain"}
          label={submitLabel}
          busy={isSubmitting}
          onPress={submit}
        />
      }
    />
  );
}
