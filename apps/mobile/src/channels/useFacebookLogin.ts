import { useState } from "react";

import { unwrapData } from "../api";
import { useServices } from "../native";
import { useApi, useOnlineMutation } from "../state";
import { type LoginResult, parseLoginResult } from "./loginResult";

export function useFacebookLogin(initialResult: LoginResult = {}) {
  const api = useApi();
  const { browser } = useServices();
  const [result, setResult] = useState(initialResult);
  const { error, isPending, mutate } = useOnlineMutation({
    hasErrorToast: false,
    async mutationFn() {
      const { authorizationUrl } = await unwrapData(api.POST("/channels/messenger/authorizations"));
      return browser.openAuthSession(authorizationUrl);
    },
    onMutate: () => setResult({}),
    onSuccess: (returnUrl) => setResult(parseLoginResult(returnUrl) ?? { failure: "cancelled" }),
  });
  return { ...result, error, isPending, startLogin: () => mutate() };
}
