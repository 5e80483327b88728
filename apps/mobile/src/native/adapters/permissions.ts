import { Platform } from "react-native";
import { check, openSettings, PERMISSIONS, request, RESULTS } from "react-native-permissions";

import type { Permissions } from "../permissions";

const PLATFORM_PERMISSIONS =
  Platform.OS === "ios"
    ? { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE }
    : { camera: PERMISSIONS.ANDROID.CAMERA, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO };

export const permissions: Permissions = {
  async checkPermission(name) {
    const result = await check(PLATFORM_PERMISSIONS[name]);
    if (result === RESULTS.GRANTED) {
      return "granted";
    }
    // The library's DENIED means that the permission can still be requested.
    return result === RESULTS.DENIED ? "undetermined" : "denied";
  },
  async requestPermission(name) {
    const result = await request(PLATFORM_PERMISSIONS[name]);
    return result === RESULTS.GRANTED ? "granted" : "denied";
  },
  openSettings: () => openSettings("application"),
};
