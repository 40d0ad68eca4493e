import { useEffect, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { create } from "zustand";

import { t } from "@/locales";

import { Button } from "./Button";
import { Column } from "./layout";
import { Sheet } from "./Sheet";
import { Txt } from "./Txt";

type Answer<Value> = { value: Value; label: string; kind?: "main" | "plain" | "danger" };
type Question<Value> = { title: string; message: string; answers: readonly Answer<Value>[] };
type OpenQuestion = Question<string> & { reply: (value: string | null) => void };

const useQuestion = create<{ open: OpenQuestion | null }>(() => ({ open: null }));

/** Asks in a sheet, since `Alert` does nothing in a browser. Null is a cancel. */
export function ask<Value extends string>(question: Question<Value>): Promise<Value | null> {
  useQuestion.getState().open?.reply(null);
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const reply = (value: string | null): void => {
      useQuestion.setState({ open: null });
      resolve(question.answers.find((answer) => answer.value === value)?.value ?? null);
    };
    useQuestion.setState({ open: { ...question, reply } });
  });
}

/** A yes or no before something that cannot be undone. */
export async function confirmLoss(title: string, message: string, label: string): Promise<boolean> {
  return (
    (await ask({ title, message, answers: [{ value: "yes", label, kind: "danger" }] })) !== null
  );
}

export function QuestionHost(): ReactNode {
  const { open } = useQuestion();
  useEffect(() => () => useQuestion.getState().open?.reply(null), []);
  if (!open) return null;
  return (
    <Sheet title={open.title} onClose={() => open.reply(null)}>
      <Txt tone="quiet">{open.message}</Txt>
      <Column>
        {open.answers.map(({ value, label, kind }) => (
          <Button
            key={value}
            testID={`answer-${value}`}
            kind={kind}
            label={label}
            onPress={() => open.reply(value)}
          />
        ))}
        <Button kind="quiet" label={t("common.cancel")} onPress={() => open.reply(null)} />
      </Column>
    </Sheet>
  );
}
