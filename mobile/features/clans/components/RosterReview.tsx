import type { Clan } from "@rivalry/core/clan";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import { useState, type ReactNode } from "react";

import { Notice } from "@/components/states/Notice";
import { EmptyCard } from "@/components/states/StateCard";
import { Button } from "@/components/ui/Button";
import { FormFooter } from "@/components/ui/FormFooter";
import { Row } from "@/components/ui/layout";
import { Page } from "@/components/ui/Page";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { toast } from "@/components/ui/toast";
import { Txt } from "@/components/ui/Txt";
import { updateRoster } from "@/data/rosterUpdate";
import { t } from "@/locales";

import { useRosterChanges } from "../hooks/useRosterChanges";
import type { RosterDraft } from "../hooks/useRosterDraft";
import { describeExcess, listNames } from "../utils/rosterText";
import { ChangeCard, LookupStatus, RenameRow } from "./RosterChanges";

type Props = { clan: Clan; draft: RosterDraft; onEdit: () => void };

/** Who joined, left and changed name. Nothing changes until the organiser agrees. */
export function RosterReview({ clan, draft, onEdit }: Props): ReactNode {
  const { lookups, suggested, renames, setAgreed, joiners, leavers, dependants } = useRosterChanges(
    clan,
    draft,
  );
  const [untrack, setUntrack] = useState(false);
  const { readings } = lookups;
  const isSame = joiners.length + leavers.length + renames.length === 0;
  const notFound = joiners.filter((name) => readings.get(name) === null);
  const stayCount = draft.members.length;
  const leftOutCount = draft.newcomers.length - draft.joiners.length;

  const confirm = useMutation({
    mutationFn: () =>
      updateRoster(clan.id, {
        joiners,
        leaverIds: leavers.map(({ id }) => id),
        renames,
        readings,
        untrack,
      }),
    onSuccess(excess) {
      if (excess) return;
      draft.discard();
      if (!isSame) toast(t("rosterUpdate.updated"));
      router.dismissTo(`/clan/${clan.id}`);
    },
  });
  const wayOn = !untrack && dependants.length > 0 ? t("rosterUpdate.makeRoom") : "";
  const refusal = confirm.data && `${describeExcess(confirm.data)} ${wayOn}`.trim();
  return (
    <>
      <Page>
        <Row>
          <Txt tone={stayCount > 0 ? "quiet" : "trail"} grow>
            {t("rosterUpdate.stay", { count: stayCount })}
          </Txt>
          <Button kind="quiet" label={t("rosterUpdate.edit")} onPress={onEdit} />
        </Row>
        {leftOutCount > 0 && <Notice title={t("rosterUpdate.leftOut", { count: leftOutCount })} />}
        <LookupStatus lookups={lookups} />
        {isSame && (
          <EmptyCard
            icon={Check}
            title={t("rosterUpdate.same")}
            message={t("rosterUpdate.sameMessage")}
          />
        )}
        <ChangeCard kind="renamed" count={suggested.length}>
          {suggested.map((rename) => (
            <RenameRow
              key={rename.leaver.id}
              rename={rename}
              isChecked={renames.includes(rename)}
              onChange={(isAgreed) => setAgreed(rename, isAgreed)}
            />
          ))}
          <Txt kind="small" tone="quiet">
            {t("rosterUpdate.renamedNote")}
          </Txt>
        </ChangeCard>
        <ChangeCard kind="joined" count={joiners.length}>
          <Txt>{listNames(joiners)}</Txt>
          {notFound.length > 0 && (
            <Txt kind="small" tone="trail">
              {t("rosterUpdate.notFound", { names: listNames(notFound) })}
            </Txt>
          )}
        </ChangeCard>
        <ChangeCard kind="left" count={leavers.length}>
          <Txt>{namesOf(leavers)}</Txt>
          {dependants.length > 0 && (
            <SwitchRow
              label={t("rosterUpdate.untrack")}
              detail={
                untrack
                  ? t("rosterUpdate.historyGoes", { names: namesOf(dependants) })
                  : t("rosterUpdate.historyStays")
              }
              isOn={untrack}
              onChange={(isOn) => {
                setUntrack(isOn);
                confirm.reset();
              }}
            />
          )}
        </ChangeCard>
      </Page>
      <FormFooter error={refusal}>
        <Button
          testID="roster-confirm"
          kind="main"
          label={
            isSame
              ? t("roster.done")
              : t("rosterUpdate.confirm", { count: stayCount + draft.joiners.length })
          }
          disabled={lookups.isBusy}
          busy={confirm.isPending}
          onPress={() => confirm.mutate()}
        />
      </FormFooter>
    </>
  );
}

function namesOf(players: readonly { name: string }[]): string {
  return listNames(players.map(({ name }) => name));
}
