import { APP_SCHEME, challengeIdSchema } from "@rivalry/core/api";
import { parse } from "expo-linking";

import { PROVIDER_RETURN_PATH } from "@/constants/api";

const MAX_LINK_LENGTH = 2_048;
/** Stands in for an id that is damaged. No challenge has it. */
const BROKEN_ID = "broken";

export function appLinkTo(challengeId: string): string {
  return `${APP_SCHEME}://challenge/${encodeURIComponent(challengeId)}`;
}

/** Where a link that the system hands over leads. Null leaves the screen as it is. */
export function routeForLink({ path, initial }: { path: string; initial: boolean }): string | null {
  const link = path.slice(0, MAX_LINK_LENGTH);
  const [route = ""] = link.split(/[?#]/);
  // Android shows the provider's reply to the router too, but it is meant for Sign In.
  if (route.endsWith(`/${PROVIDER_RETURN_PATH}`)) return initial ? "/" : null;
  if (!route.includes("/challenge/")) return link;

  // Chat apps take a sentence's punctuation for part of the link.
  const id = parse(route)
    .path?.replace(/[/.,;:!)]+$/, "")
    .split("/")
    .pop();
  return `/challenge/${challengeIdSchema.safeParse(id).data ?? BROKEN_ID}`;
}
