/** The app's own folder, which stays out of backups. Paths are relative, since the folder moves. */
export type FileService = {
  /** The address from which the map reads a path. Placeholders such as `{z}` are left as they are. */
  urlOf(path: string): string;
  /** Null when there is no such file. */
  sizeOf(path: string): Promise<number | null>;
  /** The names of the files and folders directly in a folder. A missing folder has none. */
  list(folder: string): Promise<string[]>;
  read(path: string): Promise<Uint8Array>;
  /** Replaces the file. Like `append` and `move`, it makes the folders that it needs. */
  write(path: string, contents: string | Uint8Array): Promise<void>;
  /** Adds to the end of the file, which it makes if need be. */
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** Renames a file, replacing any at `to`. */
  move(from: string, to: string): Promise<void>;
  /** Deletes a file, or a folder with all in it. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** In lower-case hexadecimal. */
  md5(path: string): Promise<string>;
  freeBytes(): Promise<number>;
};
