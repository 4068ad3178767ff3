import { useMemo } from 'react';

import { logError } from '@/core/errorLog';
import type { Files } from '@/core/files.types';
import { INITIAL_GENERATION } from '@/database/generations';
import { listPhotoGenerations } from '@/features/photos/application/photoUris';
import { useServices } from '@/services/ServicesContext';
import { useRecords } from '@/services/useRecords';

import { listSafetyCopies } from './safetyCopyFiles';

function hasUserFiles(files: Files): boolean {
  try {
    return listSafetyCopies(files).length > 0 || listPhotoGenerations(files).length > 0;
  } catch (error) {
    logError('hasUserFiles', error);
    return false;
  }
}

/** Returns whether the store opened like a new install's, on a phone that has copies or photos. */
export function useIsStoreLost(): boolean {
  const { files } = useServices();
  // An erase also empties the store, but it starts a later generation.
  const isNewStore = useRecords(
    ({ wasEmptyAtOpen, generation }) =>
      wasEmptyAtOpen && generation.current === INITIAL_GENERATION.current,
  );
  return useMemo(() => isNewStore && hasUserFiles(files), [isNewStore, files]);
}
