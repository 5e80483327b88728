/** A reference to a file on the device. It is plain JSON, so it can be stored. */
export interface LocalFile {
  /** Opaque. `FileStore.resolveUri` gives the address for an image or the player. */
  uri: string;
  name: string;
  mimeType: string;
}

export interface FileStore {
  /**
   * Moves a temporary file into the shop's documents directory, where it survives a restart.
   * Only the returned reference is valid afterwards.
   */
  persistFile(shopId: string, file: LocalFile): Promise<LocalFile>;
  /** The result must not be stored: iOS moves the documents directory on each app update. */
  resolveUri(file: LocalFile): string;
  /** Rejects with `MissingFileError` if `file` no longer exists. */
  appendToFormData(formData: FormData, fieldName: string, file: LocalFile): Promise<void>;
  /** Does nothing if `file` no longer exists. */
  deleteFile(file: Pick<LocalFile, "uri">): Promise<void>;
  deleteShopFiles(shopId: string): Promise<void>;
}

/** Distinguishes a lost file from a network failure, which is worth retrying. */
export class MissingFileError extends Error {
  constructor(file: LocalFile) {
    super(`file '${file.uri}' does not exist`);
    this.name = "MissingFileError";
  }
}
