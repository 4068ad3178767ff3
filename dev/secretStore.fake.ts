export function createFakeSecretStore(): object {
  return {};
}
