import { isKnownSkill, skillName, visibleSkill } from "@rivalry/core/game";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { LevelProgress } from "@/components/game/LevelProgress";
import { SkillIcon } from "@/components/game/SkillIcon";
import { MissingScreen } from "@/components/states/MissingScreen";
import { Button } from "@/components/ui/Button";
import { Hero } from "@/components/ui/Card";
import { Row } from "@/components/ui/layout";
import { Page } from "@/components/ui/Page";
import { Screen } from "@/components/ui/Screen";
import { Txt } from "@/components/ui/Txt";
import { useMe } from "@/data/store";
import { StaleNote } from "@/features/sync";
import { t } from "@/locales";
import { exact } from "@/locales/format";

import { LevelTable } from "./components/LevelTable";
import { MethodBands } from "./components/MethodBands";

export function SkillGuideScreen({ skill }: { skill: string }): ReactNode {
  const me = useMe();
  if (!isKnownSkill(skill)) return <MissingScreen message={t("guide.missing")} />;

  const mine = visibleSkill(me?.stats ?? null, skill);
  const lack = me
    ? t("guide.hidden", { skill: skillName(skill), name: me.name })
    : t("guide.noPlayer");
  return (
    <Screen title={skillName(skill)}>
      <Page>
        <Hero>
          <Row space="ms">
            <SkillIcon skill={skill} size={24} />
            <Txt kind={mine ? "strong" : "note"} grow>
              {mine ? me?.name : lack}
            </Txt>
            {mine && <Txt kind="small">{t("game.xp", { amount: exact(mine.xp) })}</Txt>}
          </Row>
          {mine && <LevelProgress xp={mine.xp} />}
          {me && <StaleNote players={[me]} />}
          {!me && (
            <Button
              kind="main"
              label={t("guide.addAccount")}
              onPress={() => router.dismissTo("/")}
            />
          )}
        </Hero>
        <MethodBands skill={skill} myLevel={mine?.level ?? null} />
        <LevelTable myLevel={mine?.level ?? null} />
      </Page>
    </Screen>
  );
}
