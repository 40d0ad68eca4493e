import type { Clan } from "@rivalry/core/clan";
import { router } from "expo-router";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Flag from "lucide-react-native/icons/flag";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import Trophy from "lucide-react-native/icons/trophy";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { useState, type ReactNode } from "react";

import { Menu } from "@/components/ui/Menu";
import { t } from "@/locales";

import { DeleteClanSheet } from "./DeleteClanSheet";
import { MembersSheet } from "./MembersSheet";
import { RenameClanSheet } from "./RenameClanSheet";

export function ClanMenu({ clan }: { clan: Clan }): ReactNode {
  const [sheet, setSheet] = useState<"members" | "rename" | "delete">();
  const sheetProps = { clan, onClose: () => setSheet(undefined) };
  const params = { clan: clan.id };
  const hasMembers = clan.memberIds.length > 0;
  const items = [
    hasMembers && {
      testID: "new-competition",
      icon: Flag,
      label: t("competitions.new"),
      onPress: () => router.navigate({ pathname: "/competition/new", params }),
    },
    {
      icon: Trophy,
      label: t("competitions.all"),
      onPress: () => router.navigate({ pathname: "/competitions", params }),
    },
    {
      testID: "update-roster",
      icon: ClipboardPaste,
      label: t("clans.updateRoster"),
      onPress: () => router.navigate({ pathname: "/clan/roster", params }),
    },
    {
      icon: UserPlus,
      label: t("clans.addMembers"),
      onPress: () => router.navigate({ pathname: "/clan/new", params }),
    },
    hasMembers && {
      icon: Users,
      label: t("clans.manageMembers"),
      onPress: () => setSheet("members"),
    },
    { icon: Pencil, label: t("clans.rename"), onPress: () => setSheet("rename") },
    { icon: Plus, label: t("clans.addAnother"), onPress: () => router.navigate("/clan/new") },
    {
      icon: Trash,
      label: t("clans.delete"),
      isDestructive: true,
      onPress: () => setSheet("delete"),
    },
  ];
  return (
    <>
      <Menu title={clan.name} items={items.filter((item) => item !== false)} />
      {sheet === "members" && <MembersSheet {...sheetProps} />}
      {sheet === "rename" && <RenameClanSheet {...sheetProps} />}
      {sheet === "delete" && <DeleteClanSheet {...sheetProps} />}
    </>
  );
}
