import { useQuery } from "@tanstack/react-query";
import { router, useNavigation } from "expo-router";
import Unlink from "lucide-react-native/icons/unlink";
import { useEffect, useState, type ReactNode } from "react";

import { EmptyCard, ErrorCard, LoadingCard } from "@/components/states/StateCard";
import { Button } from "@/components/ui/Button";
import { Page } from "@/components/ui/Page";
import { Screen } from "@/components/ui/Screen";
import { readInvitation, rememberInvitation } from "@/data/sharing/invitation";
import { useTracker } from "@/data/store";
import { describeServerFailure } from "@/features/account";
import { failedWith } from "@/lib/server";
import { t } from "@/locales";

import { AcceptForm } from "./components/AcceptForm";
import { useRivalryOf } from "./hooks/useRivalryOf";
import { whyClosed, whyRefused, type Closed } from "./utils/closedLinks";

/** Where a challenge link leads. */
export function InvitationScreen({ id }: { id: string }): ReactNode {
  const navigation = useNavigation();
  const [refusal, setRefusal] = useState<unknown>(null);
  const { data, error, refetch } = useQuery({
    queryKey: ["invitation", id],
    queryFn: () => readInvitation(id),
    staleTime: Infinity,
    gcTime: 0,
  });
  const closed = whyRefused(refusal ?? error) ?? (data === undefined ? null : whyClosed(data));
  const isOpen = data !== undefined && closed === null;

  useEffect(() => {
    const isRemembered = useTracker.getState().sharing.invitation?.id === id;
    if (closed) void rememberInvitation(null);
    else if (isOpen && !isRemembered) void rememberInvitation({ id, name: null });
  }, [id, closed, isOpen]);
  useEffect(
    () => navigation.addListener("beforeRemove", () => void rememberInvitation(null)),
    [navigation],
  );

  function body(): ReactNode {
    if (closed) {
      const isOwn = data?.status === "open" && "role" in data;
      return (
        <ClosedLink id={id} why={closed} isOwn={isOwn || failedWith(refusal, "ownChallenge")} />
      );
    }
    if (data) return <AcceptForm id={id} challenge={data} onRefused={setRefusal} />;
    if (!error) return <LoadingCard />;
    return (
      <ErrorCard
        title={t("invitation.notLoaded")}
        message={describeServerFailure(error)}
        onRetry={refetch}
      />
    );
  }

  return (
    <Screen title={t("invitation.title")}>
      <Page>{body()}</Page>
    </Screen>
  );
}

function ClosedLink({ id, why, isOwn }: { id: string; why: Closed; isOwn: boolean }): ReactNode {
  const rivalryId = useRivalryOf(id);
  const title = t(`invitation.${why}`);
  if (rivalryId) {
    return (
      <EmptyCard icon={Unlink} title={title} message={t("invitation.alreadyRivals")}>
        <Button
          kind="main"
          label={t("challenge.openRivalry")}
          onPress={() => router.replace(`/rivalry/${rivalryId}`)}
        />
      </EmptyCard>
    );
  }
  return (
    <EmptyCard icon={Unlink} title={title} message={isOwn ? t("invitation.ownLink") : undefined}>
      <Button kind="main" label={t("missing.goHome")} onPress={() => router.dismissTo("/")} />
    </EmptyCard>
  );
}
