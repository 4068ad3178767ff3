import type { Photo, Shift } from '@/features/shifts/domain/shift.types';
import type { Stub } from '@/features/stubs/domain/stub.types';

const MAX_PHOTO_BYTES_PER_ZIP = 100_000_000;

export interface ClaimPhoto {
  photo: Photo;
  owner: Shift | Stub;
  fileName: string;
  /** The zip that holds the photo, from 1. Undefined when the photo's file is missing. */
  zipNumber: number | undefined;
}

/** Names the photos of `owners` and assigns them to zips. `getSizeBytes` is null for a missing file. */
export function listClaimPhotos(
  owners: readonly (Shift | Stub)[],
  getSizeBytes: (photo: Photo) => number | null,
): ClaimPhoto[] {
  const claimPhotos: ClaimPhoto[] = [];
  let zipNumber = 1;
  let zipSizeBytes = 0;
  for (const owner of owners) {
    const prefix = 'date' in owner ? owner.date : `stub-${owner.periodEnd}`;
    for (const photo of owner.photos) {
      const fileName = `${prefix}-${String(claimPhotos.length + 1).padStart(4, '0')}.jpg`;
      const sizeBytes = getSizeBytes(photo);
      if (sizeBytes === null) {
        claimPhotos.push({ photo, owner, fileName, zipNumber: undefined });
        continue;
      }
      if (zipSizeBytes + sizeBytes > MAX_PHOTO_BYTES_PER_ZIP) {
        zipNumber += 1;
        zipSizeBytes = 0;
      }
      zipSizeBytes += sizeBytes;
      claimPhotos.push({ photo, owner, fileName, zipNumber });
    }
  }
  return claimPhotos;
}

/** A pack with no photos is still one zip, with the PDF. */
export function countZips(claimPhotos: readonly ClaimPhoto[]): number {
  return claimPhotos.findLast((photo) => photo.zipNumber !== undefined)?.zipNumber ?? 1;
}
