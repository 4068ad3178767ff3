export type Cipher = object;
export type SecretStore = object;
