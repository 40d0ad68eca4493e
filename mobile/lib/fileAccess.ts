/** A file that the user chose. It may be far too large to hold in memory. */
export type PickedFile = {
  size: number;
  read(start: number, length: number): Promise<Uint8Array>;
  close(): void;
};

/** Makes a file's text, a piece at a time. */
export type FileFiller = (append: (text: string) => void) => Promise<void>;
