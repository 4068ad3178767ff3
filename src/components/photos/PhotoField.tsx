import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import type { PhotoList } from '@/features/photos/application/usePhotoList';
import { MAX_PHOTO_COUNT } from '@/features/shifts/domain/shiftLimits';
import type { SourceImage } from '@/services/photoCapture.types';
import { useServices } from '@/services/ServicesContext';

import { AddPhotoRow } from './AddPhotoRow';
import { CameraModal } from './CameraModal';
import { PhotoThumbnails } from './PhotoThumbnails';

interface PhotoFieldProps {
  photoList: PhotoList;
  /** Says what to photograph. */
  detail: string;
  /** True while images are being compressed and stored. */
  isBusy: boolean;
}

export function PhotoField({ photoList, detail, isBusy }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { photoCapture, systemUi, openSystemSettings } = useServices();
  const { photos, hasFailed, addImages, pickFromLibrary, removePhoto } = photoList;
  const [cameraState, setCameraState] = useState<'closed' | 'open' | 'denied'>('closed');

  async function openCamera(): Promise<void> {
    Keyboard.dismiss();
    const isGranted = await systemUi.track(() => photoCapture.requestCameraPermission());
    setCameraState(isGranted ? 'open' : 'denied');
  }

  function handleCapture(image: SourceImage): void {
    setCameraState('closed');
    void addImages([image]);
  }

  function renderControls(): ReactElement {
    if (isBusy) return <LoadingState message={t('photos.adding')} />;
    if (photos.length >= MAX_PHOTO_COUNT) {
      return (
        <AppText variant="detail" color="textMuted">
          {t('photos.limit', { limit: MAX_PHOTO_COUNT })}
        </AppText>
      );
    }
    return (
      <AddPhotoRow detail={detail} onOpenCamera={openCamera} onOpenLibrary={pickFromLibrary} />
    );
  }

  return (
    <>
      {/* First, so that a new photo appears where the user just tapped. */}
      {photos.length > 0 && <PhotoThumbnails photos={photos} onDelete={removePhoto} />}
      {renderControls()}
      {hasFailed && <Notice tone="negative" message={t('photos.addFailed')} />}
      {cameraState === 'denied' && (
        <Notice
          tone="caution"
          title={t('photos.denied.title')}
          message={t('photos.denied.message')}
          actions={[
            { label: t('common.openPhoneSettings'), onPress: () => void openSystemSettings() },
          ]}
        />
      )}
      {cameraState === 'open' && (
        <CameraModal onCapture={handleCapture} onClose={() => setCameraState('closed')} />
      )}
    </>
  );
}
