export function useOrphanPhotoCleanup(): void {}
