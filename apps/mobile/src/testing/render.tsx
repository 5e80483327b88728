import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, renderAsync } from "@testing-library/react-native";
import { type ComponentType, Fragment, type ReactElement, type ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ToastHost } from "../design";
import { ServicesProvider } from "../native";
import { RealtimeProvider, SessionProvider } from "../state";
import { createEnvironment, createSignedInSession, type EnvironmentOptions } from "./environment";

const Stack = createNativeStackNavigator();

export interface RenderOptions extends EnvironmentOptions {
  /** The route params of the rendered screen. */
  params?: object;
  /** Feature providers, mounted above the navigator as in the app. */
  wrapper?: ComponentType<{ children: ReactNode }>;
}

function PreviousScreen() {
  return null;
}

/** Renders a screen of a signed-in shop as the route "Current", above the route "Previous". */
export async function renderScreen<Props>(
  component: ComponentType<Props>,
  { params, wrapper: Wrapper = Fragment, ...options }: RenderOptions = {},
) {
  const environment = createEnvironment(options);
  const store = await createSignedInSession(environment.services, environment.shop);
  const { queryClient } = store.getState();
  queryClient.setQueryDefaults([], { retry: false });
  const navigationRef = createNavigationContainerRef<ParamListBase>();
  let requestedRoute: { name?: string; params?: object } | undefined;

  // The navigator passes the route props that a screen declares.
  const CurrentScreen = component as ComponentType;
  const { unmountAsync } = await renderAsync(
    <ServicesProvider services={environment.services}>
      <SafeAreaProvider>
        <SessionProvider store={store}>
          <RealtimeProvider>
            <Wrapper>
              <NavigationContainer
                initialState={{ routes: [{ name: "Previous" }, { name: "Current", params }] }}
                onUnhandledAction={({ payload }) => (requestedRoute = payload)}
                ref={navigationRef}
              >
                <Stack.Navigator>
                  <Stack.Screen component={PreviousScreen} name="Previous" />
                  <Stack.Screen component={CurrentScreen} name="Current" />
                </Stack.Navigator>
              </NavigationContainer>
            </Wrapper>
          </RealtimeProvider>
          <ToastHost />
        </SessionProvider>
      </SafeAreaProvider>
    </ServicesProvider>,
  );

  /** The last route that the screen navigated to. */
  function getCurrentRoute() {
    const route = requestedRoute ?? navigationRef.getCurrentRoute();
    return { name: route?.name, params: route?.params };
  }

  const navigateBack = () => act(async () => navigationRef.goBack());
  return { ...environment, getCurrentRoute, navigateBack, queryClient, unmount: unmountAsync };
}

export function renderWithProviders(element: ReactElement, options?: RenderOptions) {
  return renderScreen(() => element, options);
}

export async function renderHookWithProviders<Result>(
  useHook: () => Result,
  options?: RenderOptions,
) {
  const result = {} as { current: Result };
  function HookScreen() {
    result.current = useHook();
    return null;
  }
  return { ...(await renderScreen(HookScreen, options)), result };
}
