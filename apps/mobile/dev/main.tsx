import { Assets as navigationImageUrls } from "@react-navigation/elements";
import { preload } from "react-dom";
import { createRoot } from "react-dom/client";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { App } from "../src/App";
import { createBrowserServices } from "./browser";

// A phone has the back arrow installed, but a browser that has gone offline cannot fetch it.
navigationImageUrls.forEach((url) => preload(url, { as: "image" }));

const services = await createBrowserServices();

createRoot(document.getElementById("root")!).render(
  <GestureHandlerRootView>
    <App services={services} />
  </GestureHandlerRootView>,
);
