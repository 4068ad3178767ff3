export function createFakeShiftActivity(): object {
  return {};
}
