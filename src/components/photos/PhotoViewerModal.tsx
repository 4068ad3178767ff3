import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Stepper } from '@/components/ui/Stepper';
import { useModalState } from '@/components/ui/useModalState';
import type { Photo } from '@/features/shifts/domain/shift.types';
import { useInstantFormatter } from '@/i18n/useInstantFormatter';

import { FullScreenModal } from './FullScreenModal';
import { PhotoImage } from './PhotoImage';
import { ZoomableView } from './ZoomableView';

interface PhotoViewerModalProps {
  photos: readonly Photo[];
  initialIndex: number;
  onDelete: (photoId: string) => void;
  onClose: () => void;
}

export function PhotoViewerModal({
  photos,
  initialIndex,
  onDelete,
  onClose,
}: PhotoViewerModalProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatInstant } = useInstantFormatter();
  const [index, setIndex] = useState(initialIndex);
  const confirmModal = useModalState();
  const photo = photos[index];

  if (!photo) return null;
  return (
    <FullScreenModal
      title={formatInstant(photo.takenAtMs)}
      onClose={onClose}
      headerButton={
        <IconButton
          icon="trash-outline"
          color="negative"
          fill="negativeTint"
          label={t('photos.delete.button')}
          onPress={confirmModal.open}
        />
      }
      footer={
        <Stepper
          variant="plain"
          text={t('photos.position', { number: index + 1, total: photos.length })}
          previous={{
            label: t('photos.previous'),
            disabled: index === 0,
            onPress: () => setIndex(index - 1),
          }}
          next={{
            label: t('photos.next'),
            disabled: index === photos.length - 1,
            onPress: () => setIndex(index + 1),
          }}
        />
      }
    >
      <ZoomableView key={photo.id}>
        <PhotoImage
          photoId={photo.id}
          resizeMode="contain"
          fallback={
            <EmptyState
              icon="image-outline"
              title={t('photos.missing.title')}
              message={t('photos.missing.message')}
            />
          }
        />
      </ZoomableView>
      {confirmModal.isOpen && (
        <ConfirmDialog
          isDestructive
          icon="trash-outline"
          title={t('photos.delete.title')}
          message={t('photos.delete.message')}
          confirmLabel={t('editor.delete.confirm')}
          onConfirm={() => onDelete(photo.id)}
          onCancel={confirmModal.close}
        />
      )}
    </FullScreenModal>
  );
}
