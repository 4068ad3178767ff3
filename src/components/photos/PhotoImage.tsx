import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { getCurrentPhotoUri } from '@/features/photos/application/photoUris';
import { useServices } from '@/services/ServicesContext';

interface PhotoImageProps {
  photoId: string;
  resizeMode: 'cover' | 'contain';
  /** Shown when the file is missing or unreadable. */
  fallback: ReactElement;
}

/** Fills its parent with a stored photo. */
export function PhotoImage({ photoId, resizeMode, fallback }: PhotoImageProps): ReactElement {
  const services = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) return <View style={[styles.fill, styles.centered]}>{fallback}</View>;
  return (
    <Image
      accessibilityIgnoresInvertColors
      source={services.photoCapture.getImageSource(getCurrentPhotoUri(services, photoId))}
      resizeMode={resizeMode}
      // By default Android decodes a local file at the view's size, which would blur it when zoomed.
      resizeMethod={resizeMode === 'contain' ? 'scale' : 'resize'}
      onError={() => setHasFailed(true)}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%' },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
