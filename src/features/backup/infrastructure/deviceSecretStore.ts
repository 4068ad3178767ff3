export const deviceSecretStore = {};
