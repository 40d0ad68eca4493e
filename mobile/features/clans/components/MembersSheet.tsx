import type { Clan } from "@rivalry/core/clan";
import { byName, type TrackedPlayer } from "@rivalry/core/player";
import { useMutation } from "@tanstack/react-query";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { surfaces } from "@/components/ui/Card";
import { ErrorText } from "@/components/ui/Field";
import { Column, Row } from "@/components/ui/layout";
import { RoundButton } from "@/components/ui/RoundButton";
import { SHEET_LIST_PROPS, Sheet } from "@/components/ui/Sheet";
import { Txt } from "@/components/ui/Txt";
import { gap } from "@/constants/theme";
import { membersOf, removeMember, restoreMember } from "@/data/clans";
import { useTracker } from "@/data/store";
import { t } from "@/locales";

export function MembersSheet({ clan, onClose }: { clan: Clan; onClose: () => void }): ReactNode {
  const players = useTracker((state) => state.players);
  // A removed member's row stays, so that the next one does not move under a second tap.
  const [listed] = useState(() => membersOf(clan, players).sort(byName));
  return (
    <Sheet holdsList title={t("clans.manageMembers")} onClose={onClose}>
      <FlatList
        data={listed}
        {...SHEET_LIST_PROPS}
        initialNumToRender={16}
        ListHeaderComponent={
          <Txt kind="small" tone="quiet" style={styles.note}>
            {t("clans.leavingNote")}
          </Txt>
        }
        renderItem={({ item }) => <MemberRow clanId={clan.id} member={item} />}
      />
    </Sheet>
  );
}

function MemberRow({ clanId, member }: { clanId: string; member: TrackedPlayer }): ReactNode {
  const { id, name, nameKey } = member;
  // By name, since a member who never had stats comes back with a new id.
  const presentId = useTracker(({ clans, players }) =>
    clans.get(clanId)?.memberIds.find((one) => one === id || players.get(one)?.nameKey === nameKey),
  );
  const change = useMutation({
    mutationFn: () => (presentId ? removeMember(clanId, presentId) : restoreMember(clanId, member)),
  });
  return (
    <Row style={surfaces.ruled}>
      <Column space="none" grow>
        <Txt tone={presentId ? "ink" : "quiet"} style={!presentId && styles.removed}>
          {name}
        </Txt>
        {change.isError && <ErrorText message={t("storage.writeFailed.title")} />}
      </Column>
      {presentId ? (
        <RoundButton
          icon={X}
          label={t("clans.removeMember", { name })}
          onPress={() => change.mutate()}
        />
      ) : (
        <>
          <Button
            kind="quiet"
            label={t("clans.undo")}
            aria-label={t("clans.undoRemoval", { name })}
            onPress={() => change.mutate()}
          />
          <Txt kind="small" tone="quiet">
            {t("clans.removed")}
          </Txt>
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { paddingBottom: gap.sm },
  removed: { textDecorationLine: "line-through" },
});
