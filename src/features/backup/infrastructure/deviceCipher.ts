export const deviceCipher = {};
