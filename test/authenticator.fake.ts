/** Every prompt ends with `result`, until the test changes the `authenticate` mock. */
export function createFakeAuthenticator(result = 'success') {
  return {
    authenticate: jest.fn(async () => result),
    setAppSwitcherHidden: jest.fn(),
  };
}
