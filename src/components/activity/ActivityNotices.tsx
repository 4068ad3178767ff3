export function ActivityNotices(): null {
  return null;
}
