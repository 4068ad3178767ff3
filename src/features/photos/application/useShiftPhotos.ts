import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { logError } from '@/core/errorLog';
import { deleteDraft, writeDraft } from '@/features/shifts/application/shiftDrafts';
import type { EditorTarget } from '@/features/shifts/application/useEditorTarget';
import { useShiftForm, useShiftFormValue } from '@/features/shifts/application/useShiftForm';
import type { Photo } from '@/features/shifts/domain/shift.types';
import { MAX_PHOTO_COUNT } from '@/features/shifts/domain/shiftLimits';
import type { SourceImage } from '@/services/photoCapture.types';
import { useServices } from '@/services/ServicesContext';
import { createTaskQueue } from '@/utils/scheduling';

import { listPhotoIds } from '../domain/photoIds';
import { deleteUnusedPhotos } from './photoCleanup';
import { storePhoto } from './photoFiles';

interface ShiftPhotos {
  photos: Photo[];
  /** True when the last attempt could not add one of its images. */
  hasFailed: boolean;
  addImages: (images: readonly SourceImage[]) => Promise<void>;
  pickFromLibrary: () => Promise<void>;
  removePhoto: (photoId: string) => void;
}

/** Edits the form's photos. Files are deleted only once the editor has closed. */
export function useShiftPhotos(
  target: EditorTarget,
  onBusyChange: (isBusy: boolean) => void,
): ShiftPhotos {
  const { shiftId, initialValues, savedShift, params } = target;
  const services = useServices();
  const { photoCapture, systemUi } = services;
  const { getValues, updateValues } = useShiftForm();
  const photos = useShiftFormValue((values) => values.photos);
  const [hasFailed, setHasFailed] = useState(false);
  const isPickingRef = useRef(false);
  const [enqueue] = useState(createTaskQueue);
  const [trackedPhotoIds] = useState(
    () => new Set(listPhotoIds(savedShift ? [initialValues, savedShift] : [initialValues])),
  );

  function reportFailure(error: unknown): void {
    logError('addPhoto', error);
    setHasFailed(true);
  }

  async function addImage(image: SourceImage): Promise<void> {
    const photo = await storePhoto(services, image);
    trackedPhotoIds.add(photo.id);
    // Some Android pickers ignore the selection limit.
    updateValues({ photos: [...getValues('photos'), photo].slice(0, MAX_PHOTO_COUNT) });
  }

  async function addImages(images: readonly SourceImage[]): Promise<void> {
    setHasFailed(false);
    onBusyChange(true);
    await enqueue(async () => {
      for (const image of images) await addImage(image).catch(reportFailure);
    });
    onBusyChange(false);
  }

  /** Android may end the app behind the picker, so the form is stored while the picker is open. */
  async function pickFromLibrary(): Promise<void> {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    const values = getValues();
    try {
      const images = await systemUi.track(async () => {
        await writeDraft(services, target, values);
        return photoCapture.pickImages(MAX_PHOTO_COUNT - values.photos.length);
      });
      await addImages(images);
    } catch (error) {
      reportFailure(error);
    }
    await deleteDraft(services, shiftId);
    isPickingRef.current = false;
  }

  const addPendingImages = useEffectEvent(() => {
    photoCapture.getPendingImages().then(addImages, () => setHasFailed(true));
  });

  useEffect(() => {
    if (params.mode === 'recover') addPendingImages();
  }, [params.mode]);

  useEffect(() => {
    const generation = services.database.store.getState().generation.current;
    return () => {
      // After a failure, the next launch deletes the files as orphans.
      enqueue(() =>
        deleteUnusedPhotos(services, { generation, shiftId, photoIds: [...trackedPhotoIds] }),
      ).catch((error: unknown) => logError('deleteUnusedPhotos', error));
    };
  }, [services, shiftId, trackedPhotoIds, enqueue]);

  return {
    photos,
    hasFailed,
    addImages,
    pickFromLibrary,
    removePhoto: (photoId) => updateValues({ photos: photos.filter(({ id }) => id !== photoId) }),
  };
}
