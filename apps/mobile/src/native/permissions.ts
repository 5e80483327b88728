export type PermissionName = "camera" | "microphone";

export type PermissionStatus = "granted" | "denied" | "undetermined";

export interface Permissions {
  /** Shows no prompt. Android reports a denied permission as "undetermined" here. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<"granted" | "denied">;
  openSettings(): Promise<void>;
}
