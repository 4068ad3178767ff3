import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import type { Photo } from '@/features/shifts/domain/shift.types';
import { RADII } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { PhotoImage } from './PhotoImage';
import { PhotoViewerModal } from './PhotoViewerModal';

interface PhotoThumbnailsProps {
  photos: readonly Photo[];
  onDelete: (photoId: string) => void;
}

export function PhotoThumbnails({ photos, onDelete }: PhotoThumbnailsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [viewedIndex, setViewedIndex] = useState<number>();

  function openViewer(index: number): void {
    Keyboard.dismiss();
    setViewedIndex(index);
  }

  function handleDelete(photoId: string): void {
    setViewedIndex(undefined);
    onDelete(photoId);
  }

  return (
    <Row wrap>
      {photos.map(({ id }, index) => (
        <Touchable
          key={id}
          label={t('photos.position', { number: index + 1, total: photos.length })}
          onPress={() => openViewer(index)}
          style={[
            styles.thumbnail,
            { backgroundColor: colors.inputFill, borderColor: colors.border },
          ]}
        >
          <PhotoImage
            photoId={id}
            resizeMode="cover"
            fallback={<Icon name="image-outline" color="textMuted" />}
          />
        </Touchable>
      ))}
      {viewedIndex !== undefined && (
        <PhotoViewerModal
          photos={photos}
          initialIndex={viewedIndex}
          onDelete={handleDelete}
          onClose={() => setViewedIndex(undefined)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 80,
    height: 80,
    borderWidth: 1,
    borderRadius: RADII.field,
    overflow: 'hidden',
  },
});
