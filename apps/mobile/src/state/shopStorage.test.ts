import { createFakeStorage, getLargestValueSize } from "../testing";
import { createShopStorage } from "./shopStorage";

const LARGE_VALUE = "ក".repeat(1_000_000);

function createStorages() {
  const deviceStorage = createFakeStorage();
  return { deviceStorage, storage: createShopStorage(deviceStorage, "shop-1") };
}

test.each([
  ["an empty value", ""],
  ["a short value", "សួស្តី"],
  ["a 3 MB value", LARGE_VALUE],
])("returns %s unchanged", async (_name, value) => {
  const { storage } = createStorages();

  await storage.setItem("queue", value);

  expect(await storage.getItem("queue")).toBe(value);
});

test("splits 3 MB of Khmer into values under 1 MB", async () => {
  const { deviceStorage, storage } = createStorages();

  await storage.setItem("queue", LARGE_VALUE);

  expect(getLargestValueSize(deviceStorage)).toBe(900_000);
});

test("does not split an emoji between two chunks", async () => {
  const { deviceStorage, storage } = createStorages();

  await storage.setItem("queue", `${"a".repeat(299_999)}🧣`);

  expect([...deviceStorage.values.values()]).toContain("🧣");
});

test("a shorter value leaves no chunk of the previous one", async () => {
  const { deviceStorage, storage } = createStorages();
  await storage.setItem("queue", LARGE_VALUE);

  await storage.setItem("queue", "[]");

  expect([...deviceStorage.values.values()]).toEqual(["1", "[]"]);
});

test("removing a value removes all of its chunks", async () => {
  const { deviceStorage, storage } = createStorages();
  await storage.setItem("queue", LARGE_VALUE);

  await storage.removeItem("queue");

  expect(deviceStorage.values.size).toBe(0);
});

test("a read waits for the writes that precede it", async () => {
  const { storage } = createStorages();

  void storage.setItem("queue", LARGE_VALUE);
  void storage.setItem("queue", "second");

  expect(await storage.getItem("queue")).toBe("second");
});

test("a failed write does not block the next one", async () => {
  const { deviceStorage, storage } = createStorages();
  jest.spyOn(deviceStorage, "setMany").mockRejectedValueOnce(new Error("disk full"));

  await Promise.allSettled([storage.setItem("queue", "first"), storage.setItem("queue", "second")]);

  expect(await storage.getItem("queue")).toBe("second");
});

test("another shop cannot read a value", async () => {
  const { deviceStorage, storage } = createStorages();

  await storage.setItem("queue", "[]");

  expect(await createShopStorage(deviceStorage, "shop-2").getItem("queue")).toBeNull();
});

test("ignores a write after it is closed", async () => {
  const { deviceStorage, storage } = createStorages();
  await storage.close();

  await storage.setItem("queue", "[]");

  expect(deviceStorage.values.size).toBe(0);
});
