import { findNameProblem, nameKeyOf, tidyName } from "@rivalry/core/game";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Field } from "@/components/ui/Field";
import { Column, Row } from "@/components/ui/layout";
import { palette } from "@/constants/theme";
import { describeNameProblem } from "@/features/players";
import { t } from "@/locales";

import type { RosterDraft } from "../hooks/useRosterDraft";

type Props = { draft: RosterDraft; onFocusChange: (isFocused: boolean) => void };

export function OneAtATime({ draft, onFocusChange }: Props): ReactNode {
  const { fields, change, roster, members } = draft;
  const { typing, typedNames } = fields;
  const [refusal, setRefusal] = useState<string>();
  const problem = findNameProblem(typing);

  function add(): void {
    const name = tidyName(typing);
    const others = [...(roster.kind === "read" ? roster.names : []), ...typedNames, ...members];
    if (problem) setRefusal(describeNameProblem(problem));
    else if (others.map(nameKeyOf).includes(nameKeyOf(name)))
      setRefusal(t("roster.alreadyListed", { name }));
    else change({ typedNames: [...typedNames, name], typing: "" });
  }

  return (
    <Column>
      <Field
        testID="clan-member-input"
        label={t("roster.oneAtATime")}
        placeholder={t("name.placeholder")}
        autoComplete="off"
        submitBehavior="submit"
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        value={typing}
        onChangeText={(text) => {
          setRefusal(undefined);
          change({ typing: text });
        }}
        onSubmitEditing={add}
        error={problem && problem.kind !== "empty" ? describeNameProblem(problem) : refusal}
        after={<Button testID="clan-member-submit" label={t("common.add")} onPress={add} />}
      />
      {typedNames.length > 0 && (
        <Row wrap>
          {typedNames.map((name) => (
            <Chip
              key={name}
              text={name}
              label={t("clans.removeMember", { name })}
              after={<X color={palette.quiet} size={14} />}
              onPress={() => change({ typedNames: typedNames.filter((other) => other !== name) })}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
