import { KNOWN_SKILLS, skillName, visibleSkill } from "@rivalry/core/game";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { SkillIcon } from "@/components/game/SkillIcon";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/ListRow";
import { Page } from "@/components/ui/Page";
import { Screen } from "@/components/ui/Screen";
import { useGrowingLimit } from "@/components/ui/useGrowingLimit";
import { useMe } from "@/data/store";
import { t } from "@/locales";

export function GuideScreen(): ReactNode {
  const stats = useMe()?.stats ?? null;
  const limit = useGrowingLimit(13, 12, KNOWN_SKILLS.length);
  return (
    <Screen title={t("guide.title")}>
      <Page>
        <Column space="none">
          {KNOWN_SKILLS.slice(0, limit).map((skill) => {
            const level = visibleSkill(stats, skill)?.level;
            return (
              <ListRow
                key={skill}
                testID={`guide-${skill}`}
                title={skillName(skill)}
                detail={level === undefined ? undefined : t("game.level", { level })}
                before={<SkillIcon skill={skill} size={22} />}
                onPress={() => router.navigate(`/guide/${skill}`)}
              />
            );
          })}
        </Column>
      </Page>
    </Screen>
  );
}
