import { useMutation, type UseMutationOptions } from "@tanstack/react-query";

import { OfflineError } from "../api";
import { showToast } from "../design";
import { useErrorMessage } from "../i18n";
import { useServices } from "../native";

interface OnlineMutationOptions<Data, Variables, Context> extends UseMutationOptions<
  Data,
  Error,
  Variables,
  Context
> {
  /** Set to false when the caller shows `error` itself. */
  hasErrorToast?: boolean;
  mutationFn: (variables: Variables) => Promise<Data>;
}

/** A mutation that fails at once with `OfflineError` when offline, and reports any failure. */
export function useOnlineMutation<Data, Variables = void, Context = unknown>({
  hasErrorToast = true,
  mutationFn,
  onError,
  ...options
}: OnlineMutationOptions<Data, Variables, Context>) {
  const { network } = useServices();
  const getErrorMessage = useErrorMessage();
  return useMutation<Data, Error, Variables, Context>({
    ...options,
    async mutationFn(variables) {
      if (!network.isOnline()) {
        throw new OfflineError("mutation requires a network connection");
      }
      return mutationFn(variables);
    },
    onError(error, ...details) {
      if (hasErrorToast) {
        showToast(getErrorMessage(error), error instanceof OfflineError ? "warning" : "danger");
      }
      return onError?.(error, ...details);
    },
  });
}
