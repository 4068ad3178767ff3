import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShiftPhotos } from '@/features/photos/application/useShiftPhotos';
import type { EditorTarget } from '@/features/shifts/application/useEditorTarget';

import { PhotoField } from './PhotoField';

interface PhotoSectionProps {
  target: EditorTarget;
  isBusy: boolean;
  onBusyChange: (isBusy: boolean) => void;
}

export function PhotoSection({ target, isBusy, onBusyChange }: PhotoSectionProps): ReactElement {
  const { t } = useTranslation();
  const photoList = useShiftPhotos(target, onBusyChange);
  return <PhotoField photoList={photoList} detail={t('photos.addDetail')} isBusy={isBusy} />;
}
