import type { PermissionName, Permissions, PermissionStatus } from "../../native";

type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export interface FakePermissions extends Permissions {
  setStatus(name: PermissionName, status: PermissionStatus): void;
  hasOpenedSettings(): boolean;
}

/** A request for an undetermined permission is granted. */
export function createFakePermissions(
  overrides: Partial<PermissionStatuses> = {},
): FakePermissions {
  const statuses: PermissionStatuses = { camera: "granted", microphone: "granted", ...overrides };
  let hasOpenedSettings = false;
  return {
    checkPermission: async (name) => statuses[name],
    async requestPermission(name) {
      const status = statuses[name] === "denied" ? "denied" : "granted";
      statuses[name] = status;
      return status;
    },
    async openSettings() {
      hasOpenedSettings = true;
    },
    setStatus(name, status) {
      statuses[name] = status;
    },
    hasOpenedSettings: () => hasOpenedSettings,
  };
}
