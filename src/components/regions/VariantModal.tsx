import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListRow } from '@/components/ui/ListRow';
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

/** Asks for the city, state or age band inside a rule set, with the minimum that each gives. */
export function VariantModal({ terms, onSelect, onClose }: VariantModalProps): ReactElement {
  const locale = useLocale();
  const today = useToday();
  const answers = listVariantAnswers(terms.ruleSetId, locale).map((answer) => ({
    ...answer,
    minimum: describeLegalMinimum({ ...terms, variantId: answer.variantId }, today, locale),
  }));
  const hasDistinctMinimums = answers.some(({ minimum }) => minimum !== answers[0]?.minimum);
  return (
    <BottomSheet title={getVariantQuestion(terms.ruleSetId, locale.t)} onClose={onClose}>
      {answers.map(({ variantId, name, minimum }) => (
        <ListRow
          key={name}
          title={name}
          detail={hasDistinctMinimums ? minimum : undefined}
          onPress={() => onSelect(variantId)}
        />
      ))}
    </BottomSheet>
  );
}
