import type { EventType } from "@rivalry/core/feed";

import { transact } from "./transact";

export function setNotify(type: EventType, isOn: boolean): Promise<void> {
  return transact((draft) => {
    draft.settings = { ...draft.settings, notify: { ...draft.settings.notify, [type]: isOn } };
  });
}

export function setBackgroundSync(isOn: boolean): Promise<void> {
  return transact((draft) => {
    draft.settings = { ...draft.settings, backgroundSync: isOn };
  });
}
