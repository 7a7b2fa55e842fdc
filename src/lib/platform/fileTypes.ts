/** A file that the user picked, or opened into the app. */
export interface IncomingFile {
  /** In bytes. */
  size: number;
  text(): Promise<string>;
  /** Deletes the copy that the system made for the app, if it made one. */
  release(): void;
}

/** Files that stay inside the app. */
export interface PrivateFolder {
  list(): Promise<string[]>;
  read(name: string): Promise<string>;
  /** The file appears whole or not at all. */
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface Files {
  /** Resolves with nothing when the user cancels. */
  pick(): Promise<IncomingFile | undefined>;
  open(uri: string): IncomingFile;
  /** Opens the share sheet, or downloads. Neither tells whether the user kept the file. */
  share(name: string, text: string): Promise<void>;
  /** Deletes what `share` and `open` left behind at least this long ago. */
  clearTemporary(ageMs: number): void;
  folder: PrivateFolder;
}
