import type { EventType } from "@rivalry/core/feed";

import { transact } from "./transact";

export function setNotify(type: EventType, isOn: boolean): Promise<void> {
  return transact(({ settings }) => {
    const others = settings.mutedTypes.filter((muted) => muted !== type);
    settings.mutedTypes = isOn ? others : [...others, type];
  });
}

export function setBackgroundSync(isOn: boolean): Promise<void> {
  return transact(({ settings }) => {
    settings.backgroundSync = isOn;
  });
}
