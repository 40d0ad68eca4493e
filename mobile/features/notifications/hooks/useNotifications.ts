import { EVENT_TYPES } from "@rivalry/core/feed";
import { router, usePathname } from "expo-router";
import { useEffect, useRef } from "react";

import { useTracker } from "@/data/store";
import { FEED_PATH } from "@/features/feed";
import { push } from "@/lib/push";

import { startNotifying } from "../utils/notifier";

export function useNotifications(): void {
  useEffect(() => {
    startNotifying();
    return push.onTap((path) => (path === FEED_PATH ? router.dismissTo : router.navigate)(path));
  }, []);
  usePermissionQuestion();
}

/** Asks when the user can see what it is for: a race of theirs, or a feed with events in it. */
function usePermissionQuestion(): void {
  const path = usePathname();
  const isFitting = useTracker(
    ({ feedPages, races, settings }) =>
      EVENT_TYPES.some((type) => !settings.mutedTypes.includes(type)) &&
      (path === FEED_PATH ? feedPages > 0 : races.has(path.replace("/race/", ""))),
  );
  const hasAsked = useRef(false);
  useEffect(() => {
    if (!isFitting || hasAsked.current) return;
    hasAsked.current = true;
    push
      .permission()
      .then((permission) => (permission === "askable" ? push.register() : permission))
      .catch(() => undefined);
  }, [isFitting]);
}
