import { useQuery } from "@tanstack/react-query";
import { router, useNavigation } from "expo-router";
import Hourglass from "lucide-react-native/icons/hourglass";
import Unlink from "lucide-react-native/icons/unlink";
import { useEffect, useState, type ReactNode } from "react";

import { EmptyCard, ErrorCard, LoadingCard } from "@/components/states/StateCard";
import { Button } from "@/components/ui/Button";
import { Page } from "@/components/ui/Page";
import { Screen } from "@/components/ui/Screen";
import { readChallenge, setPendingAccept } from "@/data/sharing/challenges";
import { useTracker } from "@/data/store";
import { describeServerFailure } from "@/features/account";
import { failedWith } from "@/lib/server";
import { t } from "@/locales";

import { AcceptForm } from "./components/AcceptForm";
import { rivalryIdOf } from "./hooks/useChallenge";
import { whyClosed, whyRefused, type Closed } from "./utils/whyClosed";

/** Where a challenge link leads. */
export function AcceptScreen({ id }: { id: string }): ReactNode {
  const navigation = useNavigation();
  const [refusal, setRefusal] = useState<unknown>(null);
  const { data, error, refetch } = useQuery({
    queryKey: ["challenge", id],
    queryFn: () => readChallenge(id),
    staleTime: Infinity,
    gcTime: 0,
  });
  const closed = whyRefused(refusal ?? error) ?? (data === undefined ? null : whyClosed(data));
  const isOpen = data !== undefined && closed === null;

  useEffect(() => {
    const isRemembered = useTracker.getState().sharing.pendingAccept?.id === id;
    if (closed) void setPendingAccept(null);
    else if (isOpen && !isRemembered) void setPendingAccept({ id, name: null });
  }, [id, closed, isOpen]);
  useEffect(
    () => navigation.addListener("beforeRemove", () => void setPendingAccept(null)),
    [navigation],
  );

  function body(): ReactNode {
    if (closed) {
      const isOwn = closed === "own" || failedWith(refusal, "ownChallenge");
      return <ClosedChallenge id={id} why={closed} isOwn={isOwn} />;
    }
    if (data) return <AcceptForm id={id} challenge={data} onRefused={setRefusal} />;
    if (!error) return <LoadingCard />;
    return (
      <ErrorCard
        title={t("accept.notLoaded")}
        message={describeServerFailure(error)}
        onRetry={refetch}
      />
    );
  }

  return (
    <Screen title={t("accept.title")}>
      <Page>{body()}</Page>
    </Screen>
  );
}

type ClosedProps = { id: string; why: Closed; isOwn: boolean };

function ClosedChallenge({ id, why, isOwn }: ClosedProps): ReactNode {
  const rivalryId = useTracker((state) => rivalryIdOf(id, state));
  const title = t(`accept.${why}`);
  if (rivalryId) {
    return (
      <EmptyCard icon={Unlink} title={title} message={t("accept.alreadyRivals")}>
        <Button
          kind="main"
          label={t("challenge.openRivalry")}
          onPress={() => router.replace(`/rivalry/${rivalryId}`)}
        />
      </EmptyCard>
    );
  }
  return (
    <EmptyCard
      icon={isOwn ? Hourglass : Unlink}
      title={title}
      message={isOwn ? t("accept.ownMessage") : undefined}
    >
      <Button kind="main" label={t("missing.goHome")} onPress={() => router.dismissTo("/")} />
    </EmptyCard>
  );
}
