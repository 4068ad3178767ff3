import { useEffect, useEffectEvent, useState } from 'react';

import { logError } from '@/core/errorLog';
import { deleteDraft, writeDraft } from '@/features/shifts/application/shiftDrafts';
import type { EditorTarget } from '@/features/shifts/application/useEditorTarget';
import { useShiftForm, useShiftFormValue } from '@/features/shifts/application/useShiftForm';
import { useServices } from '@/services/ServicesContext';

import { listPhotoIds } from '../domain/photoIds';
import { deleteUnusedPhotos } from './photoCleanup';
import { type PhotoList, usePhotoList } from './usePhotoList';

/** Edits the form's photos. Files are deleted only once the editor has closed. */
export function useShiftPhotos(
  target: EditorTarget,
  onBusyChange: (isBusy: boolean) => void,
): PhotoList {
  const { shiftId, initialValues, savedShift, params } = target;
  const services = useServices();
  const { getValues, updateValues } = useShiftForm();
  const [trackedPhotoIds] = useState(
    () => new Set(listPhotoIds(savedShift ? [initialValues, savedShift] : [initialValues])),
  );
  const photoList = usePhotoList({
    photos: useShiftFormValue((values) => values.photos),
    updatePhotos: (update) => updateValues({ photos: update(getValues('photos')) }),
    onBusyChange,
    onStore: ({ id }) => trackedPhotoIds.add(id),
    // Android may end the app behind the picker, so the form is stored while the picker is open.
    onPickerOpen: () => writeDraft(services, target, getValues()),
    onPickerClose: () => deleteDraft(services, shiftId),
  });
  const { addImages, reportFailure, enqueue } = photoList;

  const addPendingImages = useEffectEvent(() => {
    services.photoCapture.getPendingImages().then(addImages, reportFailure);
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

  return photoList;
}
