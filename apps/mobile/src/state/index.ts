export { ErrorBanner } from "./ErrorBanner";
export { OfflineBanner } from "./OfflineBanner";
export { getPaginationProps } from "./pagination";
export { savePendingEmail } from "./pendingSignIn";
export { PREFETCH_STALE_TIME_MS } from "./queryClient";
export {
  CURSOR_PAGINATION,
  flattenPages,
  truncatePages,
  updateQueryData,
  upsertItem,
} from "./queryData";
export { QueryFallback, QueryFallbackScreen } from "./QueryFallback";
export { RealtimeProvider, useRealtimeEvent } from "./RealtimeProvider";
export { SessionProvider, useApi, useSession, useShop, useShopStorage } from "./SessionProvider";
export { restoreSession, type SessionStore } from "./sessionStore";
export type { ShopStorage } from "./shopStorage";
export { useCatchUp } from "./useCatchUp";
export { useConfirm } from "./useConfirm";
export { useDebouncedValue } from "./useDebouncedValue";
export { useIsForeground, useIsOnline } from "./useDeviceState";
export { useDiscardGuard, useGuardedClose } from "./useDiscardGuard";
export { useListener } from "./useListener";
export { useNow } from "./useNow";
export { useOnlineMutation } from "./useOnlineMutation";
export { useOpenUrl } from "./useOpenUrl";
export { usePullToRefresh } from "./usePullToRefresh";
export { useUpdateShop } from "./useUpdateShop";
