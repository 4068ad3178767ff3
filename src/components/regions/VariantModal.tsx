import { type ReactElement, useState } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { RadioGroup } from '@/components/ui/RadioGroup';
import {
  describeLegalMinimum,
  getVariantQuestion,
  listVariantAnswers,
} from '@/features/regions/application/regionText';
import type { MinimumTerms } from '@/features/regions/domain/region.types';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';

interface VariantModalProps {
  terms: MinimumTerms;
  onSelect: (variantId: string | undefined) => void;
  onClose: () => void;
}

/**
 * Asks for the city, state or age band inside a rule set, with the minimum that each gives. Its
 * button starts disabled, so a double tap on the previous sheet's button answers nothing.
 */
export function VariantModal({ terms, onSelect, onClose }: VariantModalProps): ReactElement {
  const locale = useLocale();
  const today = useToday();
  const answers = listVariantAnswers(terms.ruleSetId, locale).map((answer) => ({
    ...answer,
    minimum: describeLegalMinimum({ ...terms, variantId: answer.variantId }, today, locale),
  }));
  const hasDistinctMinimums = answers.some(({ minimum }) => minimum !== answers[0]?.minimum);
  const [selectedName, setSelectedName] = useState<string>();
  const selectedAnswer = answers.find(({ name }) => name === selectedName);
  const question = getVariantQuestion(terms.ruleSetId, locale.t);
  return (
    <BottomSheet
      title={question}
      onClose={onClose}
      footer={
        <Button
          label={locale.t('common.done')}
          disabled={!selectedAnswer}
          onPress={() => onSelect(selectedAnswer?.variantId)}
        />
      }
    >
      <RadioGroup<string | undefined>
        label={question}
        options={answers.map(({ name, minimum }) => ({
          value: name,
          label: name,
          detail: hasDistinctMinimums ? minimum : undefined,
        }))}
        value={selectedName}
        onChange={setSelectedName}
      />
    </BottomSheet>
  );
}
