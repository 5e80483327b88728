import { Platform } from "react-native";
import { type ImagePickerResponse, launchImageLibrary } from "react-native-image-picker";

import { photoPicker } from "./photoPicker";

const ASSET = { uri: "file:///cache/1.jpg", width: 4000, height: 3000 };

jest.mock("react-native-image-picker", () => ({ launchImageLibrary: jest.fn() }));

beforeEach(() => jest.setSystemTime(0));

async function pickOnePhoto(response: ImagePickerResponse) {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
  const [photos] = await Promise.all([photoPicker.pickFromLibrary(1), jest.runAllTimersAsync()]);
  return photos;
}

test("returns no photos when the user cancels", async () => {
  expect(await pickOnePhoto({ didCancel: true })).toEqual([]);
});

test("applies selectionLimit when the system picker ignores it", async () => {
  expect(await pickOnePhoto({ assets: [ASSET, ASSET] })).toHaveLength(1);
});

test("rejects when the picker reports an error", async () => {
  await expect(pickOnePhoto({ errorCode: "others" })).rejects.toThrow("errorCode 'others'");
});

test("waits for the picker's dismissal only on iOS", async () => {
  await pickOnePhoto({ assets: [ASSET] });

  expect(Date.now()).toBe(Platform.select({ ios: 600, default: 0 }));
});
