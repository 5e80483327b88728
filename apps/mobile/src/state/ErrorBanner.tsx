import { Banner } from "../design";
import { useErrorMessage } from "../i18n";

interface ErrorBannerProps {
  error: unknown;
}

/** Shows a failed request inside a form. Renders nothing without an error. */
export function ErrorBanner({ error }: ErrorBannerProps) {
  const getErrorMessage = useErrorMessage();
  return error ? <Banner isRounded message={getErrorMessage(error)} tone="danger" /> : null;
}
