import { renderAsync } from "@testing-library/react-native";

import { App } from "../App";
import { createEnvironment, createSignedInSession, type EnvironmentOptions } from "./environment";

/** Renders the whole app with whichever session `services` holds. */
export async function renderApp(options?: EnvironmentOptions) {
  const environment = createEnvironment(options);
  const { unmountAsync } = await renderAsync(<App services={environment.services} />);
  return { ...environment, unmount: unmountAsync };
}

export async function renderSignedInApp(options?: EnvironmentOptions) {
  const { services, shop } = createEnvironment(options);
  await createSignedInSession(services, shop);
  return renderApp({ ...options, services });
}
