import { waitFor } from "@testing-library/react-native";

import {
  createEnvironment,
  createErrorResponse,
  createShop,
  createSignedInSession,
  type EnvironmentOptions,
  PHOTO_FILE,
} from "../testing";
import { restoreSession } from "./sessionStore";

async function createSessionWithData(options?: EnvironmentOptions) {
  const { api, services } = createEnvironment(options);
  const { getState: getSession } = await createSignedInSession(services);
  await getSession().shopStorage?.setItem("queue", "queued sale");
  await getSession().shopStorage?.setItem('query:["messages"]', "cached messages");
  await services.files.persistFile("shop-1", PHOTO_FILE);

  async function signInAgain(shopId: string) {
    await getSession().signIn("second-token");
    await getSession().openShop(createShop({ id: shopId }));
  }

  const listStoredValues = () => [...services.keyValueStorage.values.values()];
  return { api, getSession, listStoredValues, services, signInAgain };
}

test("keeps the token in secure storage only", async () => {
  const { listStoredValues, services } = await createSessionWithData();

  expect([...services.secureStorage.values.values()]).toEqual(["session-token"]);
  expect(listStoredValues().join()).not.toContain("session-token");
});

test("restores the shop without a request", async () => {
  const { api, services } = await createSessionWithData();

  const store = await restoreSession(services);

  expect(store.getState().shop?.name).toBe("Dara Silk");
  expect(api.getRequests("GET /shop")).toEqual([]);
});

test("starts signed out when the keychain is unreadable", async () => {
  const { services } = await createSessionWithData();
  jest.spyOn(services.secureStorage, "getItem").mockRejectedValue(new Error("key invalidated"));

  const store = await restoreSession(services);

  expect(store.getState().token).toBeNull();
});

test.each([
  ["km-KH", "km"],
  ["en-US", "en"],
  ["th-TH", "en"],
])("starts a %s device in language %s", async (deviceLocale, expected) => {
  const { services } = createEnvironment({ services: { deviceLocale } });

  const store = await restoreSession(services);

  expect(store.getState().language).toBe(expected);
});

test("a 401 for an earlier token does not end the current session", async () => {
  const { getSession, signInAgain } = await createSessionWithData({
    routes: { "GET /shop": createErrorResponse(401, "unauthorized") },
  });
  const earlierApi = getSession().api;
  await signInAgain("shop-1");

  await Promise.allSettled([earlierApi.GET("/shop")]);

  expect(getSession().token).toBe("second-token");
});

test("a 401 for a deleted account leaves only the language on the device", async () => {
  const { getSession, services } = await createSessionWithData({
    routes: { "GET /shop": createErrorResponse(401, "account_deleted") },
  });

  await Promise.allSettled([getSession().api.GET("/shop")]);

  await waitFor(() => expect([...services.keyValueStorage.values.keys()]).toEqual(["language"]));
  expect(services.files.persistedUris.size).toBe(0);
});

describe("an expired session", () => {
  test("erases the cached server data", async () => {
    const { getSession, listStoredValues } = await createSessionWithData();

    await getSession().expireSession();

    expect(listStoredValues()).not.toContain("cached messages");
  });

  test("keeps the queue for the same shop", async () => {
    const { getSession, signInAgain } = await createSessionWithData();
    await getSession().expireSession();

    await signInAgain("shop-1");

    expect(await getSession().shopStorage?.getItem("queue")).toBe("queued sale");
  });

  test("erases the queue when another shop signs in", async () => {
    const { getSession, listStoredValues, signInAgain } = await createSessionWithData();
    await getSession().expireSession();

    await signInAgain("shop-2");

    expect(listStoredValues()).not.toContain("queued sale");
  });
});

describe("signing out", () => {
  test("leaves only the language on the device", async () => {
    const { getSession, services } = await createSessionWithData();

    await getSession().signOut();

    expect([...services.keyValueStorage.values.keys()]).toEqual(["language"]);
    expect(services.secureStorage.values.size).toBe(0);
    expect(services.files.persistedUris.size).toBe(0);
  });

  test("ignores a write that was still in progress", async () => {
    const { getSession, listStoredValues } = await createSessionWithData();
    const { shopStorage } = getSession();
    await getSession().signOut();

    await shopStorage?.setItem("queue", "late write");

    expect(listStoredValues()).toEqual(["en"]);
  });
});
