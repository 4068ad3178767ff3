import { type NativeModule, requireOptionalNativeModule } from 'expo';

const MODULE_NAME = 'DocumentSaver';

/**
 * The function of modules/document-saver, which opens Android's `ACTION_CREATE_DOCUMENT`. Android's
 * directory picker offers neither Download nor most cloud drives.
 */
declare class DocumentSaverModule extends NativeModule {
  /** Resolves to false when the user cancels. */
  saveDocument(fileUri: string): Promise<boolean>;
}

/** Returns null on iOS. */
export function findDocumentSaverModule(): DocumentSaverModule | null {
  return requireOptionalNativeModule<DocumentSaverModule>(MODULE_NAME);
}
