/** Raise it, with a migration, whenever a stored value changes shape. */
export const STORAGE_VERSION = 1;

export const KEY_PREFIX = "rivalry/";
/** Names the version and the live space. A restore fills a second space and then switches to it. */
export const ROOT_KEY = `${KEY_PREFIX}root`;

export function spacePrefix(space: number): string {
  return `${KEY_PREFIX}${space}/`;
}

/** Keys inside a space. */
export const storageKeys = {
  index: "index",
  record: (table: string, id: string) => `${table}/${id}`,
  lookupNote: (playerId: string) => `lookups/${playerId}`,
  history: (playerId: string, chunk: number | "") => `history/${playerId}/${chunk}`,
  feed: (page: number | "") => `feed/${page}`,
  journal: "journal",
  staged: (position: number) => `journal/${position}`,
  damaged: (key: string, length: number) => `damaged/${key}/${length}`,
} as const;

/** In secure storage, whose keys allow no slash. */
export const TOKEN_KEY = "rivalry.token.v1";
