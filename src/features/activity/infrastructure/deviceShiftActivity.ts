export function createDeviceShiftActivity(): object {
  return {};
}
