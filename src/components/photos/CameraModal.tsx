import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { logError } from '@/core/errorLog';
import type { CameraHandle, SourceImage } from '@/services/photoCapture.types';
import { useServices } from '@/services/ServicesContext';

import { FullScreenModal } from './FullScreenModal';

type CameraStatus = 'starting' | 'ready' | 'capturing' | 'captureFailed' | 'mountFailed';

interface CameraModalProps {
  onCapture: (image: SourceImage) => void;
  onClose: () => void;
}

export function CameraModal({ onCapture, onClose }: CameraModalProps): ReactElement {
  const { t } = useTranslation();
  const { CameraPreview } = useServices().photoCapture;
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const hasFailed = status === 'captureFailed' || status === 'mountFailed';

  function takePicture(): void {
    setStatus('capturing');
    cameraRef.current?.takePicture().then(onCapture, (error: unknown) => {
      logError('takePicture', error);
      setStatus('captureFailed');
    });
  }

  return (
    <FullScreenModal
      title={t('photos.camera.title')}
      onClose={onClose}
      headerButton={
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          color={isTorchOn ? 'onAccent' : 'textPrimary'}
          fill={isTorchOn ? 'accent' : 'inputFill'}
          label={t(isTorchOn ? 'photos.camera.torchOff' : 'photos.camera.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
      footer={
        <>
          {hasFailed && <Notice tone="negative" message={t('photos.camera.failed')} />}
          <Button
            icon="camera"
            label={t('photos.camera.capture')}
            disabled={status === 'starting' || status === 'mountFailed'}
            isLoading={status === 'capturing'}
            onPress={takePicture}
          />
        </>
      }
    >
      <CameraPreview
        ref={cameraRef}
        isTorchOn={isTorchOn}
        onReady={() => setStatus('ready')}
        onError={() => setStatus('mountFailed')}
      />
    </FullScreenModal>
  );
}
