export function createDeviceNotifier(): object {
  return {};
}
