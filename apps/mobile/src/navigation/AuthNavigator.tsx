import { NavigationContainer } from "@react-navigation/native";

import { ShopSetupScreen } from "../screens/ShopSetupScreen";
import { SignInCodeScreen } from "../screens/SignInCodeScreen";
import { SignInScreen } from "../screens/SignInScreen";
import { useSession } from "../state";
import { Stack } from "./Stack";
import { useNavigationTheme } from "./useNavigationTheme";
import { useStackOptions } from "./useStackOptions";

function createCodeEntryState(email: string) {
  return { routes: [{ name: "SignIn" }, { name: "SignInCode", params: { email } }] };
}

export function AuthNavigator() {
  const { pendingEmail, token } = useSession();
  const theme = useNavigationTheme();
  const stackOptions = useStackOptions();
  return (
    <NavigationContainer
      initialState={pendingEmail ? createCodeEntryState(pendingEmail) : undefined}
      theme={theme}
    >
      <Stack.Navigator screenOptions={stackOptions}>
        {token === null ? (
          <>
            <Stack.Screen component={SignInScreen} name="SignIn" options={{ headerShown: false }} />
            <Stack.Screen component={SignInCodeScreen} name="SignInCode" options={{ title: "" }} />
          </>
        ) : (
          <Stack.Screen
            component={ShopSetupScreen}
            name="ShopSetup"
            options={{ headerShown: false }}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
