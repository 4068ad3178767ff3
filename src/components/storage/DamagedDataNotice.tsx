export function DamagedDataNotice(): null {
  return null;
}
