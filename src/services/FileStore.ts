/** The app's own files. Paths are relative, because iOS moves the app's folder on updates. */
export interface FileStore {
  /**
   * Streams a URL into a file, creating its folder. Rejects on any status but 200, a stall, a full
   * disk or an abort, and may then leave part of the file behind.
   */
  download(
    url: string,
    path: string,
    onProgress: (bytesWritten: number) => void,
    signal: AbortSignal,
  ): Promise<void>;
  /** In bytes. */
  size(path: string): Promise<number>;
  /** Lower-case hex. */
  sha256(path: string): Promise<string>;
  /** Replaces the target if there is one. */
  move(from: string, to: string): Promise<void>;
  /** Does nothing if the file is missing. */
  remove(path: string): Promise<void>;
  /** The paths of a folder's files; none if the folder is missing. */
  list(folder: string): Promise<string[]>;
}
