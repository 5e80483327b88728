import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from "@dr.pogodin/react-native-fs";
import { v4 as createUuid } from "uuid";

import { type FileStore, type LocalFile, MissingFileError } from "../files";

const FILE_SCHEME = "file://";

/** A temporary file has a `file://` URI. A persisted file has a path relative to the documents. */
function getAbsolutePath({ uri }: Pick<LocalFile, "uri">): string {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURI(uri.slice(FILE_SCHEME.length))
    : `${DocumentDirectoryPath}/${uri}`;
}

function resolveUri(file: LocalFile): string {
  return FILE_SCHEME + encodeURI(getAbsolutePath(file));
}

function getShopDirectory(shopId: string): string {
  return `shops/${shopId}`;
}

async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export const files: FileStore = {
  resolveUri,
  async persistFile(shopId, file) {
    const directory = getShopDirectory(shopId);
    const persistedFile = { ...file, uri: `${directory}/${createUuid()}-${file.name}` };
    await mkdir(`${DocumentDirectoryPath}/${directory}`, { NSURLIsExcludedFromBackupKey: true });
    await moveFile(getAbsolutePath(file), getAbsolutePath(persistedFile));
    return persistedFile;
  },
  async appendToFormData(formData, fieldName, file) {
    if (!(await exists(getAbsolutePath(file)))) {
      throw new MissingFileError(file);
    }
    formData.append(fieldName, { uri: resolveUri(file), name: file.name, type: file.mimeType });
  },
  deleteFile: (file) => deletePath(getAbsolutePath(file)),
  deleteShopFiles: (shopId) => deletePath(`${DocumentDirectoryPath}/${getShopDirectory(shopId)}`),
};
