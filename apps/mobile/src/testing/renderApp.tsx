import { act, renderAsync } from "@testing-library/react-native";

import { App } from "../App";
import { createEnvironment, createSignedInSession, type EnvironmentOptions } from "./environment";

/** Renders the whole app with whichever session `services` holds. */
export async function renderApp(options?: EnvironmentOptions) {
  const environment = createEnvironment(options);
  const { unmountAsync } = await renderAsync(<App services={environment.services} />);
  // The providers that mount with the session then load their own stored data.
  await act(async () => {});
  return { ...environment, unmount: unmountAsync };
}

export async function renderSignedInApp(options?: EnvironmentOptions) {
  const { services, shop } = createEnvironment(options);
  await createSignedInSession(services, shop);
  return renderApp({ ...options, services });
}

/** Sends the app to the background and ends it. Returns the services that outlive the process. */
export async function quitApp({ services, unmount }: Awaited<ReturnType<typeof renderApp>>) {
  await act(async () => services.appState.setForeground(false));
  await unmount();
  const { files, keyValueStorage, secureStorage } = services;
  return { files, keyValueStorage, secureStorage };
}
