export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

interface FileReadHandle {
  /** Returns the next `byteCount` bytes, or fewer at the end of the file. */
  read(byteCount: number): Uint8Array;
  close(): void;
}

interface FileWriteHandle {
  write(bytes: Uint8Array): void;
  close(): void;
}

/** Every call that writes creates the missing directories and replaces an existing file. */
export interface Files {
  /** The document directory's path can change between launches, so never store the result. */
  getDocumentUri(relativePath: string): string;
  getCacheUri(relativePath: string): string;
  /** Returns null when no file exists at `uri`. */
  getSizeBytes(uri: string): number | null;
  readBytes(uri: string): Promise<Uint8Array>;
  writeBytes(uri: string, bytes: Uint8Array): void;
  /** Copy a picked file first: Android's document providers do not all support a handle. */
  openForReading(uri: string): FileReadHandle;
  openForWriting(uri: string): FileWriteHandle;
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(uri: string): void;
  /** Deletes the directory with its contents. Does nothing when it does not exist. */
  deleteDirectory(uri: string): void;
  /** Lists the names of the files and directories directly in the directory, if it exists. */
  listDirectory(uri: string): string[];
  /** Opens the system's file picker. Resolves to null on cancel. Call `deletePickedFile` after use. */
  pickFile(): Promise<PickedFile | null>;
  /** Copies the file into a directory that the user picks. Resolves to false when they cancel. */
  saveToPickedDirectory(uri: string): Promise<boolean>;
  /** Opens the share sheet. It resolves in the same way when the user cancels. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}
