import { router } from "expo-router";

import { ask, confirmLoss } from "@/components/ui/ask";
import { toast } from "@/components/ui/toast";
import { replaceAllData } from "@/data/open";
import { accountSender, revokeToken, signOut } from "@/data/sharing/account";
import { calls } from "@/data/sharing/calls";
import { useTracker } from "@/data/store";
import { describeServerFailure, withSignIn } from "@/features/account";
import { reportCrash } from "@/lib/crashReports";
import { forgetOfferedFiles } from "@/lib/files";
import { t } from "@/locales";

/** What is on the server once the phone has been cleared. */
type Outcome = "neverSignedIn" | "accountDeleted" | "otherAccountStays" | "accountStays";

/** The server goes first, since afterwards the phone would not know that it had records there. */
export async function eraseAll(): Promise<void> {
  const { account, userIds } = useTracker.getState().sharing;
  const message = t(`settings.erase.${account === "never" ? "message" : "messageWithServer"}`);
  if (!(await confirmLoss(t("settings.erase.title"), message, t("settings.erase.confirm")))) return;
  const outcome = account === "never" ? "neverSignedIn" : await eraseOnServer(userIds);
  if (outcome === "cancelled") return;

  const onServer = t(`settings.erase.${outcome}`);
  try {
    // Signed out first, or the next poll would bring the shared rivalries back.
    await revokeToken();
    await replaceAllData(async () => undefined);
    forgetOfferedFiles();
    router.dismissTo("/");
    toast(t("settings.erase.phoneDone"), onServer);
  } catch (error) {
    reportCrash(error);
    toast(t("settings.erase.phoneFailed"), onServer);
  }
}

async function eraseOnServer(usedIds: readonly string[]): Promise<Outcome | "cancelled"> {
  let cause = t("settings.erase.notSignedIn");
  try {
    const outcome = await withSignIn(() => deleteAccount(usedIds));
    if (outcome) return outcome;
  } catch (error) {
    cause = describeServerFailure(error);
  }

  const answer = await ask({
    title: t("settings.erase.serverFailed"),
    message: t("settings.erase.phoneUntouched", { cause }),
    answers: [
      { value: "retry", label: t("common.retry"), kind: "main" },
      { value: "phone", label: t("settings.erase.phoneOnly"), kind: "danger" },
    ],
  });
  if (answer === "retry") return eraseOnServer(usedIds);
  return answer === "phone" ? "accountStays" : "cancelled";
}

/** Any address can sign in, so the account may be a new one and not the one that holds the data. */
async function deleteAccount(usedIds: readonly string[]): Promise<Outcome | "cancelled"> {
  const send = await accountSender();
  const { userId } = await send(calls.sharedState());
  const hasOther = usedIds.some((id) => id !== userId);
  if (hasOther) {
    const answer = await ask({
      title: t(`settings.erase.${usedIds.includes(userId) ? "twoAccounts" : "wrongAccount"}`),
      message: t("settings.erase.otherAccountMessage"),
      answers: [
        { value: "switch", label: t("signIn.otherAddress"), kind: "main" },
        { value: "anyway", label: t("settings.erase.anyway"), kind: "danger" },
      ],
    });
    if (answer === null) return "cancelled";
    if (answer === "switch") return signOut().then(() => eraseOnServer(usedIds));
  }
  await send(calls.deleteAccount());
  return hasOther ? "otherAccountStays" : "accountDeleted";
}
