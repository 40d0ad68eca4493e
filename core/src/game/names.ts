import { z } from "zod";

export const MAX_NAME_LENGTH = 12;

export type NameProblem =
  | { kind: "empty" }
  | { kind: "tooLong"; length: number }
  | { kind: "badCharacter"; character: string };

/** The spelling to show: as typed, but for outer blanks and the game's no-break spaces. */
export function tidyName(typed: string): string {
  return typed.replace(/\u00a0/g, " ").trim();
}

/** Two names with one key are one player. Inner runs of spaces are significant in the game. */
export function nameKeyOf(name: string): string {
  return tidyName(name).replace(/[_-]/g, " ").trim().toLowerCase();
}

export function findNameProblem(typed: string): NameProblem | null {
  const name = tidyName(typed);
  const character = /[^A-Za-z0-9 _-]/u.exec(name)?.[0];
  if (character !== undefined) return { kind: "badCharacter", character };
  if (nameKeyOf(name) === "") return { kind: "empty" };
  return name.length > MAX_NAME_LENGTH ? { kind: "tooLong", length: name.length } : null;
}

/** The one rule for a player's name, for forms and the server alike. */
export const playerNameSchema = z
  .string()
  .overwrite(tidyName)
  .refine((name) => findNameProblem(name) === null, {
    error: `A name has 1 to ${MAX_NAME_LENGTH} letters, digits, spaces, hyphens or underscores`,
  });

/** "Kree'Arra" as "kree-arra". */
export function slugOf(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]+/g, "-");
}
