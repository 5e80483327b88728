import type { QueryClient } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand";

import { type ApiClient, type ApiError, createApiClient } from "../api";
import { type Language, selectLanguage } from "../i18n";
import type { Services } from "../native";
import type { ShopResponse } from "../protocol";
import { clearPendingEmail, readPendingEmail } from "./pendingSignIn";
import { createQueryClient } from "./queryClient";
import { eraseQueries, restoreQueries } from "./queryPersistence";
import {
  type ClosableShopStorage,
  createShopStorage,
  eraseShopData,
  type ShopStorage,
} from "./shopStorage";

const TOKEN_KEY = "sessionToken";
const LANGUAGE_KEY = "language";
/** The shop of the current token. It lets the app start without a network. */
const SHOP_KEY = "shop";
/** The shop whose queue and files are on the device. It outlives an expired session. */
const DATA_OWNER_KEY = "dataOwnerShopId";

export interface Session {
  api: ApiClient;
  /** Why the previous session ended, unless the seller signed out. */
  endReason: "deleted" | "expired" | null;
  isNewShop: boolean;
  language: Language;
  /** The email that was waiting for its code when the app last ended. */
  pendingEmail: string | null;
  queryClient: QueryClient;
  shop: ShopResponse | null;
  shopStorage: ClosableShopStorage | null;
  token: string | null;

  /** Erases the cached server data, but keeps unsynced edits until the same shop signs in again. */
  expireSession(): Promise<void>;
  /** The data that an expired session left on the device, unless it belongs to `shopId`. */
  findOtherShopStorage(shopId: string | undefined): Promise<ShopStorage | null>;
  /** Loads the shop's data from the device, and erases that of any other shop. */
  openShop(shop: ShopResponse, options?: { isNewShop: boolean }): Promise<void>;
  setLanguage(language: Language): Promise<void>;
  signIn(token: string): Promise<void>;
  /** Ends the session and erases the open shop's cache, queue and files from the device. */
  signOut(endReason?: "deleted"): Promise<void>;
  updateShop(shop: ShopResponse): Promise<void>;
}

export type SessionStore = StoreApi<Session>;

function createSessionStore(
  services: Services,
  initialState: Pick<Session, "language" | "pendingEmail" | "token">,
): SessionStore {
  const { apiBaseUrl, fetch, keyValueStorage, secureStorage } = services;

  async function findOtherShopId(shopId: string | undefined) {
    const ownerId = await keyValueStorage.getItem(DATA_OWNER_KEY);
    return ownerId === shopId ? null : ownerId;
  }

  function saveShop(shop: ShopResponse) {
    return keyValueStorage.setMany({
      [DATA_OWNER_KEY]: shop.id,
      [LANGUAGE_KEY]: shop.language,
      [SHOP_KEY]: JSON.stringify(shop),
    });
  }

  return createStore<Session>((set, get) => {
    // Each token has its own clients, so a late response cannot affect the next session.
    function createTokenState(token: string | null) {
      const onUnauthorized = ({ code }: ApiError) => {
        if (get().token === token) {
          void (code === "account_deleted" ? get().signOut("deleted") : get().expireSession());
        }
      };
      const api = createApiClient({ baseUrl: apiBaseUrl, fetch, onUnauthorized, token });
      return {
        api,
        endReason: null,
        isNewShop: false,
        pendingEmail: null,
        queryClient: createQueryClient(),
        shop: null,
        shopStorage: null,
        token,
      };
    }

    async function endSession(endReason: Session["endReason"]) {
      const { shopStorage } = get();
      set({ ...createTokenState(null), endReason });
      await shopStorage?.close();
      await secureStorage.removeItem(TOKEN_KEY);
      await keyValueStorage.removeItem(SHOP_KEY);
    }

    return {
      ...createTokenState(initialState.token),
      ...initialState,

      async expireSession() {
        const { shop, token } = get();
        if (token !== null) {
          await endSession("expired");
        }
        if (shop !== null) {
          await eraseQueries(createShopStorage(keyValueStorage, shop.id));
        }
      },
      async findOtherShopStorage(shopId) {
        const otherShopId = await findOtherShopId(shopId);
        return otherShopId === null ? null : createShopStorage(keyValueStorage, otherShopId);
      },
      async openShop(shop, { isNewShop } = { isNewShop: false }) {
        const { queryClient, token } = get();
        const shopStorage = createShopStorage(keyValueStorage, shop.id);
        const otherShopId = await findOtherShopId(shop.id);
        if (otherShopId !== null) {
          await eraseShopData(services, otherShopId);
        }
        await saveShop(shop);
        await restoreQueries(queryClient, shopStorage);
        if (get().token === token) {
          set({ isNewShop, language: shop.language, shop, shopStorage });
        }
      },
      async setLanguage(language) {
        set({ language });
        await keyValueStorage.setItem(LANGUAGE_KEY, language);
      },
      async signIn(token) {
        await keyValueStorage.removeItem(SHOP_KEY);
        await clearPendingEmail(keyValueStorage);
        await secureStorage.setItem(TOKEN_KEY, token);
        set(createTokenState(token));
      },
      async signOut(endReason) {
        const { api, shop } = get();
        // The phone is cleared even if the server cannot be told to revoke the token.
        api.POST("/auth/sign-out").catch(() => {});
        await endSession(endReason ?? null);
        if (shop !== null) {
          await eraseShopData(services, shop.id);
          await keyValueStorage.removeItem(DATA_OWNER_KEY);
        }
      },
      async updateShop(shop) {
        if (get().shop?.id === shop.id) {
          set({ language: shop.language, shop });
          await saveShop(shop);
        }
      },
    };
  });
}

/** Restores the last session from the device, without any request. */
export async function restoreSession(services: Services): Promise<SessionStore> {
  const [token, values, pendingEmail] = await Promise.all([
    // Android can lose its keystore key. Signing in again replaces the unreadable token.
    services.secureStorage.getItem(TOKEN_KEY).catch(() => null),
    services.keyValueStorage.getMany([LANGUAGE_KEY, SHOP_KEY]),
    readPendingEmail(services.keyValueStorage),
  ]);
  const language = selectLanguage(values[LANGUAGE_KEY] ?? services.deviceLocale);
  const store = createSessionStore(services, { language, pendingEmail, token });
  if (token !== null && values[SHOP_KEY]) {
    await store.getState().openShop(JSON.parse(values[SHOP_KEY]));
  }
  return store;
}
