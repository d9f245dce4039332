export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permission {
  getPermission: () => Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows it, as Android does after one refusal. */
  requestPermission: () => Promise<PermissionStatus>;
}
