export { ErrorBanner } from "./ErrorBanner";
export { OfflineBanner } from "./OfflineBanner";
export { getPaginationProps } from "./pagination";
export { updateQueryData } from "./queryClient";
export { QueryFallback } from "./QueryFallback";
export { truncatePages } from "./queryPersistence";
export {
  RealtimeProvider,
  useCatchUp,
  useIsSocketOpen,
  useRealtimeEvent,
} from "./RealtimeProvider";
export { SessionProvider, useApi, useSession, useShop, useShopStorage } from "./SessionProvider";
export { restoreSession, type SessionStore } from "./sessionStore";
export type { ShopStorage } from "./shopStorage";
export { useDebouncedValue } from "./useDebouncedValue";
export { useIsForeground, useIsOnline } from "./useDeviceState";
export { useConfirmDiscard, useDiscardGuard } from "./useDiscardGuard";
export { useNow } from "./useNow";
export { useOnlineMutation } from "./useOnlineMutation";
export { usePullToRefresh } from "./usePullToRefresh";
export { useUpdateShop } from "./useUpdateShop";
