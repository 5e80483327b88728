import { configure } from "@testing-library/react-native";
import "react-native-gesture-handler/jestSetup";

configure({ asyncUtilTimeout: 5_000 });

// The test renderer has no layout, so FlashList would measure every view as empty.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual<object>("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 72 }),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
}));
