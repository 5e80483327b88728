import { act } from "@testing-library/react-native";

import { createFakePhotoPicker, renderHookWithProviders } from "../testing";
import { usePhotoPicker } from "./usePhotoPicker";

test("keeps the other photos of a selection when one cannot be decoded", async () => {
  const { result, services } = await renderHookWithProviders(usePhotoPicker, {
    services: { photoPicker: createFakePhotoPicker({ photoCount: 3 }) },
  });
  jest.spyOn(services.photoResizer, "resizePhoto").mockRejectedValueOnce(new Error("bad JPEG"));

  const photos = await act(() => result.current.pickPhotos("library", 3));

  expect(photos).toHaveLength(2);
});
