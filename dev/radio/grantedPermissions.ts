import type { NativeBluetooth } from '@/services/bluetooth/types';

/** The system APIs of a simulated phone whose owner has granted every permission. */
export const grantedPermissions: Pick<NativeBluetooth, 'permissions' | 'linking'> = {
  permissions: { check: async () => true, requestMultiple: async () => {} },
  linking: { openSettings: async () => {}, sendIntent: async () => {} },
};
