import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

/** A picked or captured image is a cache file whose text includes a location. Encoding drops it. */
export function createFakePhotoCapture(files) {
  let fileCount = 0;

  function writeCacheFile(text) {
    fileCount += 1;
    const uri = files.getCacheUri(`images/${fileCount}.jpg`);
    files.writeBytes(uri, new TextEncoder().encode(text));
    return uri;
  }

  function createSourceImage() {
    return { uri: writeCacheFile('pixels and location') };
  }

  function CameraPreview({ ref, onReady }) {
    const reportReady = useEffectEvent(onReady);
    useEffect(() => reportReady(), []);
    useImperativeHandle(ref, () => ({ takePicture: async () => createSourceImage() }));
    return null;
  }

  const decodedImage = {
    encodeJpeg: jest.fn(async () => writeCacheFile('pixels')),
    release: jest.fn(),
  };

  return {
    createSourceImage,
    decodedImage,
    CameraPreview,
    requestCameraPermission: jest.fn(async () => true),
    pickImages: jest.fn(async () => [createSourceImage()]),
    getPendingImages: jest.fn(async () => []),
    decodeImage: jest.fn(async () => decodedImage),
    getImageSource: (uri) => ({ uri }),
  };
}
