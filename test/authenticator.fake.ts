export function createFakeAuthenticator() {
  return {};
}
