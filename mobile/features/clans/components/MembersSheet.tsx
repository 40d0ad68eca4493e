import type { Clan } from "@rivalry/core/clan";
import { byName, type TrackedPlayer } from "@rivalry/core/player";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { surfaces } from "@/components/ui/Card";
import { Row } from "@/components/ui/layout";
import { RoundButton } from "@/components/ui/RoundButton";
import { SHEET_LIST_PROPS, Sheet } from "@/components/ui/Sheet";
import { Txt } from "@/components/ui/Txt";
import { gap } from "@/constants/theme";
import { membersOf, removeMember, restoreMember } from "@/data/clans";
import { useTracker } from "@/data/store";
import { ignoreSaveError } from "@/data/transact";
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
  return (
    <Row style={surfaces.ruled}>
      <Txt tone={presentId ? "ink" : "quiet"} style={!presentId && styles.removed} grow>
        {name}
      </Txt>
      {presentId ? (
        <RoundButton
          icon={X}
          label={t("clans.removeMember", { name })}
          onPress={() => removeMember(clanId, presentId).catch(ignoreSaveError)}
        />
      ) : (
        <>
          <Button
            kind="quiet"
            label={t("clans.undo")}
            aria-label={t("clans.undoRemoval", { name })}
            onPress={() => restoreMember(clanId, member).catch(ignoreSaveError)}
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
