const LOGIN_FAILURES = [
  "cancelled",
  "expired",
  "permission_declined",
  "provider_unavailable",
] as const;

// React Native's URL class misparses custom schemes. Facebook can append the fragment "#_=_".
const RETURN_URL_PATTERN = /^mouy:\/\/channels\/messenger\?(linkToken|error)=([\w-]+)/;

export interface LoginResult {
  failure?: (typeof LOGIN_FAILURES)[number];
  linkToken?: string;
}

/** Parses the deep link that ends a Facebook login. Returns `null` for any other link. */
export function parseLoginResult(url: string | null): LoginResult | null {
  const match = url?.match(RETURN_URL_PATTERN);
  if (!match) {
    return null;
  }
  const [, name, value] = match;
  if (name === "linkToken") {
    return { linkToken: value };
  }
  return { failure: LOGIN_FAILURES.find((failure) => failure === value) ?? "provider_unavailable" };
}
