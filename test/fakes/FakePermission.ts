import type { Permission, PermissionStatus } from '@/services/device/permission';

/** A system permission: the prompt appears only while the status is undetermined. */
export class FakePermission implements Permission {
  permission: PermissionStatus = 'granted';
  /** The user's answer to the system prompt. */
  promptResult: PermissionStatus = 'granted';
  promptCount = 0;

  getPermission(): Promise<PermissionStatus> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.promptResult;
    }
    return this.getPermission();
  }
}
