export const deviceAuthenticator = {};
