import { useState } from 'react';

import { logError } from '@/core/errorLog';
import { deletePickedFile } from '@/core/temporaryFiles';
import { useCancellableTask } from '@/core/useCancellableTask';
import { useServices } from '@/services/ServicesContext';

import { ImportFileError } from '../domain/importErrors';
import { type ImportFile, readImportFile } from './readImportFile';

interface ImportFileControls {
  file: ImportFile | undefined;
  error: ImportFileError | undefined;
  /** Undefined unless a file is being read. */
  progress: number | undefined;
  pickFile: () => Promise<void>;
  cancelReading: () => void;
  closeFile: () => void;
}

export function useImportFile(): ImportFileControls {
  const { files, systemUi } = useServices();
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [file, setFile] = useState<ImportFile>();
  const [error, setError] = useState<ImportFileError>();

  async function pickFile(): Promise<void> {
    if (systemUi.isOpen()) return;
    try {
      const pickedFile = await systemUi.track(files.pickFile);
      if (!pickedFile) return;
      setError(undefined);
      setFile(await runTask((options) => readImportFile(files, pickedFile, options)));
    } catch (cause) {
      if (!(cause instanceof ImportFileError)) logError('readImportFile', cause);
      setError(cause instanceof ImportFileError ? cause : new ImportFileError('readFailed'));
    } finally {
      deletePickedFile(files);
    }
  }

  return {
    file,
    error,
    progress,
    pickFile,
    cancelReading: cancelTask,
    closeFile: () => setFile(undefined),
  };
}
