import { useEffect, useState } from "react";

import { type PermissionName, useServices } from "../native";
import { useIsForeground } from "../state";

/** Checks the permission on mount and on each return to the app, without a prompt. */
export function usePermission(name: PermissionName) {
  const { permissions } = useServices();
  const isForeground = useIsForeground();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    async function checkPermission() {
      const status = await permissions.checkPermission(name);
      // Android reports a denied permission as "undetermined".
      if (status !== "undetermined") {
        setIsDenied(status === "denied");
      }
    }
    if (isForeground) {
      void checkPermission();
    }
  }, [isForeground, name, permissions]);

  async function requestPermission(): Promise<boolean> {
    const status = await permissions.requestPermission(name);
    setIsDenied(status === "denied");
    return status === "granted";
  }

  return { isDenied, requestPermission };
}
