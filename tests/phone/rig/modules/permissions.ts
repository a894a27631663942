import type { AppProcess } from '../appProcess';
import { turboSpec } from '../declarations';

export function RNPermissions({ bridge, phone }: AppProcess) {
  const status = async (permission: string) =>
    permission === `${phone.platform}.permission.CAMERA` ? phone.camera : 'unavailable';
  return bridge.expose(
    'RNPermissions',
    {
      check: status,
      request: status,
      openSettings: async () => void phone.openedLinks.push('app-settings:'),
    },
    { declared: turboSpec('react-native-permissions/src/specs/NativeRNPermissions.ts') },
  );
}
