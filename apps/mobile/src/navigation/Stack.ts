import { createNativeStackNavigator } from "@react-navigation/native-stack";

import type { RootParamList as AppParamList } from "./types";

export const Stack = createNativeStackNavigator<AppParamList>();

// Types the result of useNavigation().
declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
