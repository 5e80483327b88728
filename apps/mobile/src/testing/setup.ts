import { notifyManager, timeoutManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";
import { Animated } from "react-native";
import "react-native-gesture-handler/jestSetup";

configure({ asyncUtilTimeout: 5_000 });

notifyManager.setNotifyFunction((notify) => void act(notify));

// FlashList finishes loading in an animation frame, which would update state outside act().
const requestFrame = requestAnimationFrame;
globalThis.requestAnimationFrame = (callback) => requestFrame((time) => act(() => callback(time)));

// The frames of a toast's animation would update state outside act().
beforeEach(() => {
  jest.spyOn(Animated, "spring").mockReturnValue(Animated.sequence([]));
});

// A query's garbage collection timer would keep the Node process alive after the last test.
timeoutManager.setTimeoutProvider({
  clearInterval: (timer) => clearInterval(timer as number),
  clearTimeout: (timer) => clearTimeout(timer as number),
  setInterval: (callback, delay) => setInterval(callback, delay),
  setTimeout: (callback, delay) =>
    (setTimeout(callback, delay) as unknown as { unref(): number }).unref(),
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
