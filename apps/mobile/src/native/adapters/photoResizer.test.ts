import { unlink } from "@dr.pogodin/react-native-fs";
import ImageEditor from "@react-native-community/image-editor";

import { photoResizer } from "./photoResizer";

jest.mock("@react-native-community/image-editor", () => ({
  cropImage: jest.fn(async () => ({ uri: "file:///cache/1.jpg", type: "image/jpeg" })),
}));
jest.mock("@dr.pogodin/react-native-fs", () => ({ exists: async () => true, unlink: jest.fn() }));

test("converts a PNG screenshot to a JPEG of 1600 px at 80% quality", async () => {
  await photoResizer.resizePhoto({ uri: "file:///a.png", width: 1080, height: 2400 });

  expect(ImageEditor.cropImage).toHaveBeenLastCalledWith("file:///a.png", {
    offset: { x: 0, y: 0 },
    size: { width: 1080, height: 2400 },
    displaySize: { width: 720, height: 1600 },
    format: "jpeg",
    quality: 0.8,
  });
});

test("crops a subsampled photo to a multiple of the sample size", async () => {
  await photoResizer.resizePhoto({ uri: "file:///a.jpg", width: 4001, height: 3003 });

  expect(ImageEditor.cropImage).toHaveBeenLastCalledWith(
    "file:///a.jpg",
    expect.objectContaining({ size: { width: 4000, height: 3000 } }),
  );
});

test("deletes the picker's full-size copy", async () => {
  await photoResizer.resizePhoto({ uri: "file:///cache/picked.jpg", width: 4000, height: 3000 });

  expect(unlink).toHaveBeenLastCalledWith("/cache/picked.jpg");
});
