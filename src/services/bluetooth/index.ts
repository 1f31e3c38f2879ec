export type BluetoothService = object;

export function createBluetoothService(): BluetoothService | null {
  return null;
}
