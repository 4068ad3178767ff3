export function StorageFailure(): null {
  return null;
}
