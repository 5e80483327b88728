import { NavigationContainer } from "@react-navigation/native";

import { ShopSetupScreen } from "../screens/ShopSetupScreen";
import { SignInCodeScreen } from "../screens/SignInCodeScreen";
import { SignInScreen } from "../screens/SignInScreen";
import { useSession } from "../state";
import { Stack } from "./Stack";
import { useNavigationTheme } from "./useNavigationTheme";
import { useStackOptions } from "./useStackOptions";

export function AuthNavigator() {
  const { token } = useSession();
  const theme = useNavigationTheme();
  const stackOptions = useStackOptions();
  return (
    <NavigationContainer theme={theme}>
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
