import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";

import { Chip } from "@/components/ui/Chip";
import { Column, Row } from "@/components/ui/layout";
import { palette } from "@/constants/theme";
import { NameForm } from "@/features/players";
import { t } from "@/locales";

import type { RosterDraft } from "../hooks/useRosterDraft";

type Props = { form: RosterDraft; onFocusChange: (isFocused: boolean) => void };

export function OneAtATime({
  form: {
    draft: { typedNames },
    change,
    isListed,
  },
  onFocusChange,
}: Props): ReactNode {
  async function add(name: string): Promise<string | null> {
    if (isListed(name)) return t("roster.alreadyListed", { name });
    change({ typedNames: [...typedNames, name] });
    return null;
  }
  return (
    <Column>
      <NameForm
        testID="clan-member"
        isMain={false}
        onFocusChange={onFocusChange}
        label={t("roster.oneAtATime")}
        submitLabel={t("common.add")}
        onSubmit={add}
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
