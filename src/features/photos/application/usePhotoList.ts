import { useRef, useState } from 'react';

import { logError } from '@/core/errorLog';
import type { Photo } from '@/features/shifts/domain/shift.types';
import { MAX_PHOTO_COUNT } from '@/features/shifts/domain/shiftLimits';
import type { SourceImage } from '@/services/photoCapture.types';
import { useServices } from '@/services/ServicesContext';
import { createTaskQueue } from '@/utils/scheduling';

import { storePhoto } from './photoFiles';

interface PhotoListOptions {
  photos: Photo[];
  updatePhotos: (update: (photos: Photo[]) => Photo[]) => void;
  onBusyChange: (isBusy: boolean) => void;
  onStore?: (photo: Photo) => void;
  onPickerOpen?: () => Promise<unknown>;
  onPickerClose?: () => Promise<unknown>;
}

export interface PhotoList {
  photos: Photo[];
  /** True when the last attempt could not add one of its images. */
  hasFailed: boolean;
  addImages: (images: readonly SourceImage[]) => Promise<void>;
  pickFromLibrary: () => Promise<void>;
  removePhoto: (photoId: string) => void;
  reportFailure: (error: unknown) => void;
  /** Runs a task once the images that are being added have been stored. */
  enqueue: ReturnType<typeof createTaskQueue>;
}

/** Edits the photos of a form. It stores their files, and deletes none. */
export function usePhotoList(options: PhotoListOptions): PhotoList {
  const { photos, updatePhotos, onBusyChange, onStore, onPickerOpen, onPickerClose } = options;
  const services = useServices();
  const { photoCapture, systemUi } = services;
  const [hasFailed, setHasFailed] = useState(false);
  const isPickingRef = useRef(false);
  const [enqueue] = useState(createTaskQueue);

  function reportFailure(error: unknown): void {
    logError('addPhoto', error);
    setHasFailed(true);
  }

  async function addImage(image: SourceImage): Promise<void> {
    const photo = await storePhoto(services, image);
    onStore?.(photo);
    // Some Android pickers ignore the selection limit.
    updatePhotos((currentPhotos) => [...currentPhotos, photo].slice(0, MAX_PHOTO_COUNT));
  }

  async function addImages(images: readonly SourceImage[]): Promise<void> {
    setHasFailed(false);
    onBusyChange(true);
    await enqueue(async () => {
      for (const image of images) await addImage(image).catch(reportFailure);
    });
    onBusyChange(false);
  }

  async function pickFromLibrary(): Promise<void> {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    try {
      const images = await systemUi.track(async () => {
        await onPickerOpen?.();
        return photoCapture.pickImages(MAX_PHOTO_COUNT - photos.length);
      });
      await addImages(images);
    } catch (error) {
      reportFailure(error);
    }
    await onPickerClose?.();
    isPickingRef.current = false;
  }

  function removePhoto(photoId: string): void {
    updatePhotos((currentPhotos) => currentPhotos.filter(({ id }) => id !== photoId));
  }

  return { photos, hasFailed, addImages, pickFromLibrary, removePhoto, reportFailure, enqueue };
}
