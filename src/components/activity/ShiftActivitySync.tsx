export function ShiftActivitySync(): null {
  return null;
}
