import { type FileStore, type LocalFile, MissingFileError } from "../../native";

export const PHOTO_FILE: LocalFile = {
  mimeType: "image/jpeg",
  name: "scarf.jpg",
  uri: "file:///cache/scarf.jpg",
};

export interface FakeFileStore extends FileStore {
  readonly persistedUris: Set<string>;
  readonly deletedUris: Set<string>;
}

/** Treats every file as existing until it is moved or deleted. */
export function createFakeFileStore(): FakeFileStore {
  const persistedUris = new Set<string>();
  const deletedUris = new Set<string>();
  let fileCount = 0;

  function deleteUri(uri: string): void {
    persistedUris.delete(uri);
    deletedUris.add(uri);
  }

  return {
    persistedUris,
    deletedUris,
    resolveUri: (file) => file.uri,
    async persistFile(shopId, file) {
      fileCount += 1;
      const uri = `file:///documents/${shopId}/${fileCount}-${file.name}`;
      deleteUri(file.uri);
      persistedUris.add(uri);
      return { ...file, uri };
    },
    async appendToFormData(formData, fieldName, file) {
      if (deletedUris.has(file.uri)) {
        throw new MissingFileError(file);
      }
      formData.append(fieldName, file.uri);
    },
    deleteFile: async (file) => deleteUri(file.uri),
    async deleteShopFiles(shopId) {
      [...persistedUris].filter((uri) => uri.includes(`/${shopId}/`)).forEach(deleteUri);
    },
  };
}
