import { notifyManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";
import { Animated } from "react-native";
import "react-native-gesture-handler/jestSetup";

configure({ asyncUtilTimeout: 5_000 });

notifyManager.setNotifyFunction((notify) => void act(notify));

// A real timer could update state outside act(), or outlive its test. Reading a request body uses
// the two functions in `doNotFake`, and would otherwise wait for the fake clock.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
});

// The frames of a toast's animation would update state outside act().
beforeEach(() => {
  jest.spyOn(Animated, "spring").mockReturnValue(Animated.sequence([]));
});

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual<{ default: object }>("react-native-safe-area-context/jest/mock").default,
);

// The test renderer has no layout, so FlashList would measure every view as empty.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual<object>("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 72 }),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
}));
