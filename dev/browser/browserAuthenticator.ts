export function createBrowserAuthenticator(): object {
  return {};
}
