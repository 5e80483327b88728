import { exists, moveFile, unlink } from "@dr.pogodin/react-native-fs";

import { MissingFileError } from "../files";
import { files } from "./files";

jest.mock("uuid", () => ({ v4: () => "uuid" }));
jest.mock("@dr.pogodin/react-native-fs", () => ({
  DocumentDirectoryPath: "/app data/Documents",
  exists: jest.fn(async () => true),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));

const photo = { uri: "file:///app%20data/cache/1.jpg", name: "photo.jpg", mimeType: "image/jpeg" };

test("moves a temporary file into the shop's directory", async () => {
  await files.persistFile("shop-1", photo);

  expect(moveFile).toHaveBeenLastCalledWith(
    "/app data/cache/1.jpg",
    "/app data/Documents/shops/shop-1/uuid-photo.jpg",
  );
});

test("refers to a persisted file by a relative path, which survives an app update", async () => {
  const file = await files.persistFile("shop-1", photo);

  expect(file.uri).toBe("shops/shop-1/uuid-photo.jpg");
});

test("resolves a persisted file against the current documents directory", () => {
  const uri = files.resolveUri({ ...photo, uri: "shops/shop-1/a.jpg" });

  expect(uri).toBe("file:///app%20data/Documents/shops/shop-1/a.jpg");
});

test("refuses to upload a missing file", async () => {
  jest.mocked(exists).mockResolvedValueOnce(false);

  const result = files.appendToFormData(new FormData(), "file", photo);

  await expect(result).rejects.toThrow(MissingFileError);
});

test("deletes the directory of one shop", async () => {
  await files.deleteShopFiles("shop-1");

  expect(unlink).toHaveBeenLastCalledWith("/app data/Documents/shops/shop-1");
});
