export function EraseDataRow(): null {
  return null;
}
