// A backup is lines of JSON: a header, then `[key, value]` for each stored value, then the count of
// those and a checksum of every line before.
import { z } from "zod";

import {
  BACKUP_FORMAT,
  BackupError,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_VALUES,
  orRefuse,
  type BackupHeader,
} from "./file.ts";

const MAX_LINE_LENGTH = 1_000_000;

const valueLineSchema = z.tuple([z.string(), z.unknown()]);
const closingSchema = z.object({ count: z.int(), checksum: z.int() });

/** FNV-1a. A changed digit leaves a value well formed, so only a checksum can show it. */
export function checksumAfter(line: string, checksum = 0x811c9dc5): number {
  for (let i = 0; i < line.length; i++) {
    checksum = Math.imul(checksum ^ line.charCodeAt(i), 0x01000193);
  }
  return checksum >>> 0;
}

export class BackupWriter {
  private readonly append: (text: string) => void;
  private count = 0;
  private length = 0;
  private checksum: number | undefined;

  constructor(append: (text: string) => void, header: Omit<BackupHeader, "format">) {
    this.append = append;
    this.put([JSON.stringify({ format: BACKUP_FORMAT, ...header })]);
  }

  /** A null value is left out. */
  write(values: readonly (readonly [key: string, json: string | null])[]): void {
    const lines = values.flatMap(([key, json]) =>
      json === null ? [] : [`[${JSON.stringify(key)},${json}]`],
    );
    this.count += lines.length;
    this.put(lines);
  }

  close(): void {
    this.put([JSON.stringify({ count: this.count, checksum: this.checksum })]);
  }

  private put(lines: readonly string[]): void {
    for (const line of lines) this.checksum = checksumAfter(line, this.checksum);
    const text = lines.map((line) => `${line}\n`).join("");
    this.length += text.length;
    if (this.length > MAX_BACKUP_BYTES || this.count > MAX_BACKUP_VALUES) {
      throw new BackupError("tooLarge");
    }
    this.append(text);
  }
}

/** Takes a backup's text in pieces of any length, and throws at the first line that does not belong. */
export class BackupReader {
  private readonly keys = new Set<string>();
  private unfinished = "";
  private checksum: number | undefined;
  private isComplete = false;

  /** The values whose lines this piece completes. */
  read(piece: string): [key: string, json: string][] {
    const lines = (this.unfinished + piece).split("\n");
    this.unfinished = lines.pop() ?? "";
    if (this.unfinished.length > MAX_LINE_LENGTH) throw new BackupError("damaged");
    return orRefuse("damaged", () => lines.flatMap((line) => this.readLine(line)));
  }

  close(): void {
    if (this.unfinished !== "" || !this.isComplete) throw new BackupError("damaged");
  }

  private readLine(line: string): [string, string][] {
    if (this.isComplete) throw new Error("A line follows the closing one");
    const checksumBefore = this.checksum;
    this.checksum = checksumAfter(line, checksumBefore);
    if (checksumBefore === undefined) return [];

    const json: unknown = JSON.parse(line);
    if (Array.isArray(json)) {
      const [key, value] = valueLineSchema.parse(json);
      if (this.keys.has(key) || this.keys.size >= MAX_BACKUP_VALUES)
        throw new Error("One too many");
      this.keys.add(key);
      return [[key, JSON.stringify(value)]];
    }

    const { count, checksum } = closingSchema.parse(json);
    if (count !== this.keys.size || checksum !== checksumBefore)
      throw new Error("The lines do not add up");
    this.isComplete = true;
    return [];
  }
}
