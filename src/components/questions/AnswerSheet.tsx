import type { ReactElement, ReactNode } from 'react';

import { FormSheet } from '@/components/forms/FormSheet';
import { Button } from '@/components/ui/Button';
import { useSave } from '@/core/useSave';

interface Answer {
  label: string;
  save: () => Promise<void>;
}

interface AnswerSheetProps {
  title: string;
  answers: readonly Answer[];
  /** Shown below the answers. */
  secondaryAction?: ReactNode;
  canAnswer?: boolean;
  hasChanges?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with one button per answer. It closes when the answer has been stored. */
export function AnswerSheet({
  answers,
  secondaryAction,
  canAnswer = true,
  hasChanges = false,
  ...sheetProps
}: AnswerSheetProps): ReactElement {
  const { runSave, isSaving, saveError } = useSave();

  async function submitAnswer({ save }: Answer): Promise<void> {
    if (await runSave(save)) sheetProps.onClose();
  }

  return (
    <FormSheet
      {...sheetProps}
      hasChanges={hasChanges}
      error={saveError}
      footer={
        <>
          {answers.map((answer) => (
            <Button
              key={answer.label}
              variant={answers.length > 1 ? 'tinted' : 'primary'}
              label={answer.label}
              disabled={!canAnswer || isSaving}
              onPress={() => submitAnswer(answer)}
            />
          ))}
          {secondaryAction}
        </>
      }
    />
  );
}
