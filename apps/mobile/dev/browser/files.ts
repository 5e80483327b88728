import { type FileStore, type LocalFile, MissingFileError } from "../../src/native";

/** Temporary files are `blob:` URLs. Persisted files are entries of the browser's Cache Storage. */
export async function createFileStore(): Promise<FileStore> {
  const cache = await caches.open("documents");
  const objectUrls = new Map<string, string>();

  async function registerObjectUrl(uri: string): Promise<void> {
    const response = await cache.match(uri);
    if (response !== undefined) {
      objectUrls.set(uri, URL.createObjectURL(await response.blob()));
    }
  }

  async function deleteUri(uri: string): Promise<void> {
    objectUrls.delete(uri);
    await cache.delete(uri);
  }

  function resolveUri(file: LocalFile): string {
    return objectUrls.get(file.uri) ?? file.uri;
  }

  await Promise.all((await cache.keys()).map((request) => registerObjectUrl(request.url)));

  return {
    resolveUri,
    async persistFile(shopId, file) {
      const uri = `${getShopDirectory(shopId)}${crypto.randomUUID()}`;
      await cache.put(uri, await fetch(resolveUri(file)));
      await registerObjectUrl(uri);
      await deleteUri(file.uri);
      return { ...file, uri };
    },
    async appendToFormData(formData, fieldName, file) {
      const uri = resolveUri(file);
      if (!uri.startsWith("blob:")) {
        throw new MissingFileError(file);
      }
      const response = await fetch(uri);
      formData.append(fieldName, await response.blob(), file.name);
    },
    deleteFile: (file) => deleteUri(file.uri),
    async deleteShopFiles(shopId) {
      const uris = [...objectUrls.keys()].filter((uri) => uri.startsWith(getShopDirectory(shopId)));
      await Promise.all(uris.map(deleteUri));
    },
  };
}

function getShopDirectory(shopId: string): string {
  return `${window.location.origin}/documents/${shopId}/`;
}
