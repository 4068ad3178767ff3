export function DraftRecoveryNotice(): null {
  return null;
}
