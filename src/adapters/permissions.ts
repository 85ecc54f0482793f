export type PermissionName = 'camera' | 'photoLibrary' | 'microphone';

export interface Permissions {
  /** Shows the system dialog if the platform needs one. True when granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
