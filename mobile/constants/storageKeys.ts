/** Raise it, with a step in `data/storage/migrations`, whenever a stored value changes shape. */
export const STORAGE_VERSION = 2;

export const KEY_PREFIX = "rivalry/";
/** Names the version and the live space. A restore fills a second space and then switches to it. */
export const ROOT_KEY = `${KEY_PREFIX}root`;

export function spacePrefix(space: number): string {
  return `${KEY_PREFIX}${space}/`;
}

/** Keys inside a space. */
export const storageKeys = {
  version: "version",
  index: "index",
  record: (kind: string, id: string) => `${kind}/${id}`,
  history: (playerId: string, chunk: number | "") => `history/${playerId}/${chunk}`,
  feedPage: (page: number | "") => `events/${page}`,
  feedIndex: (block: number | "") => `eventIndex/${block}`,
  journal: (part: number | "") => `changes/${part}`,
  damaged: (key: string, length: number) => `damaged/${key}/${length}`,
} as const;

/** In secure storage, whose keys allow no slash. */
export const TOKEN_KEY = "rivalry.token.v1";
