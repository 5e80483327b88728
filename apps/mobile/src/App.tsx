import { useEffect, useState } from "react";
import { ErrorBoundary, useErrorBoundary } from "react-error-boundary";
import { I18nextProvider } from "react-i18next";
import { StatusBar } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { ThemeProvider, ToastHost, useTheme } from "./design";
import { createI18n, selectLanguage } from "./i18n";
import { type Services, ServicesProvider, useServices } from "./native";
import { RootNavigator } from "./navigation/RootNavigator";
import { CrashScreen } from "./screens/CrashScreen";
import { restoreSession, SessionProvider, type SessionStore } from "./state";

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  // Translates a failure that occurs before the session supplies the seller's language.
  const [deviceI18n] = useState(() => createI18n(selectLanguage(services.deviceLocale)));
  return (
    <ServicesProvider services={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <ThemedStatusBar />
          <I18nextProvider i18n={deviceI18n}>
            <ErrorBoundary
              fallbackRender={({ resetErrorBoundary }) => (
                <CrashScreen onRestart={resetErrorBoundary} />
              )}
            >
              <SessionRoot />
            </ErrorBoundary>
          </I18nextProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </ServicesProvider>
  );
}

function ThemedStatusBar() {
  const { isDark } = useTheme();
  return <StatusBar barStyle={isDark ? "light-content" : "dark-content"} />;
}

function SessionRoot() {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [store, setStore] = useState<SessionStore | null>(null);

  useEffect(() => {
    restoreSession(services).then(setStore, showBoundary);
  }, [services, showBoundary]);

  if (store === null) {
    return null;
  }
  return (
    <SessionProvider store={store}>
      <ErrorBoundary
        fallbackRender={({ resetErrorBoundary }) => (
          <CrashScreen
            onClearCache={() => store.getState().queryClient.clear()}
            onRestart={resetErrorBoundary}
          />
        )}
      >
        <RootNavigator />
      </ErrorBoundary>
      <ToastHost />
    </SessionProvider>
  );
}
