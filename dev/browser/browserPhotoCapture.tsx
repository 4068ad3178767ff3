export function createBrowserPhotoCapture(_files: object): object {
  return {};
}
