export function createFakeCipher(): object {
  return {};
}
