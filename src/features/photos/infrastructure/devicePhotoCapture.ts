export const devicePhotoCapture = {};
