/** Something that the server did behind the user's back, and that they should hear of. */
export type SharingNotice = {
  kind: "accepted" | "ended" | "raceKeptLocal" | "raceRenamed" | "racePastCap";
  /** The partner's player. */
  name: string;
};

type Listener = (notice: SharingNotice) => void;

const listeners = new Set<Listener>();

export function subscribeToNotices(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function giveNotice(notice: SharingNotice): void {
  listeners.forEach((listener) => listener(notice));
}
