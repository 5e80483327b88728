import { createRoot } from "react-dom/client";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { App } from "../src/App";
import { createBrowserServices } from "./browser";

const services = await createBrowserServices();

createRoot(document.getElementById("root")!).render(
  <GestureHandlerRootView>
    <App services={services} />
  </GestureHandlerRootView>,
);
