import type { Clan } from "@rivalry/core/clan";
import { byName, type TrackedPlayer } from "@rivalry/core/player";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { surfaces } from "@/components/ui/Card";
import { Field } from "@/components/ui/Field";
import { Column, Row } from "@/components/ui/layout";
import { RoundButton } from "@/components/ui/RoundButton";
import { SHEET_LIST_PROPS, Sheet } from "@/components/ui/Sheet";
import { Txt } from "@/components/ui/Txt";
import { gap } from "@/constants/theme";
import { removeMember, renameClan } from "@/data/clans";
import { ignoreSaveError } from "@/data/transact";
import { t } from "@/locales";

import { useClanNameField } from "../hooks/useClanNameField";
import { DeleteClanSheet } from "./DeleteClanSheet";

type Props = { clan: Clan; members: readonly TrackedPlayer[]; onClose: () => void };

export function ManageSheet({ clan, members, onClose }: Props): ReactNode {
  const { fieldProps, validate } = useClanNameField(clan.name);
  const [isDeleting, setDeleting] = useState(false);

  async function rename(): Promise<void> {
    const name = await validate();
    if (name !== null) await renameClan(clan.id, name).catch(ignoreSaveError).finally(onClose);
  }

  function addMembers(): void {
    onClose();
    router.navigate({ pathname: "/clan/new", params: { clan: clan.id } });
  }

  if (isDeleting) return <DeleteClanSheet clan={clan} onClose={onClose} />;
  return (
    <Sheet holdsList title={t("clans.manage")} onClose={onClose}>
      <FlatList
        data={[...members].sort(byName)}
        {...SHEET_LIST_PROPS}
        ListHeaderComponent={
          <Column space="md" style={styles.header}>
            <Field
              {...fieldProps}
              onSubmitEditing={rename}
              after={<Button label={t("common.save")} onPress={rename} />}
            />
            <Row wrap>
              <Button
                grow
                kind="main"
                icon={Plus}
                label={t("clans.addMembers")}
                onPress={addMembers}
              />
              <Button
                grow
                kind="danger"
                icon={Trash}
                label={t("clans.delete")}
                onPress={() => setDeleting(true)}
              />
            </Row>
            <Txt kind="small" tone="quiet">
              {t("clans.leavingNote")}
            </Txt>
          </Column>
        }
        renderItem={({ item: { id, name } }) => (
          <Row style={surfaces.ruled}>
            <Txt grow>{name}</Txt>
            <RoundButton
              icon={X}
              label={t("clans.removeMember", { name })}
              onPress={() => removeMember(clan.id, id).catch(ignoreSaveError)}
            />
          </Row>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: gap.sm },
});
