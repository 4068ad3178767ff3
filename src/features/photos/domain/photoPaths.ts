/** Each generation of records has its own photos, so a restore switches both in one step. */
export function getPhotoDirectoryPath(generation: number): string {
  return `photos/${generation}`;
}

/** Returns the photo's path relative to the document directory. */
export function getPhotoPath(generation: number, photoId: string): string {
  return `${getPhotoDirectoryPath(generation)}/${photoId}.jpg`;
}
