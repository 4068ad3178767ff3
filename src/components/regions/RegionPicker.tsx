import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/forms/SelectField';
import { YesNoField } from '@/components/forms/YesNoField';
import { ListRow } from '@/components/ui/ListRow';
import {
  describeLegalMinimum,
  getRegionName,
  getVariantQuestion,
} from '@/features/regions/application/regionText';
import { describeRuleSet } from '@/features/regions/application/ruleSetText';
import type { Region } from '@/features/regions/domain/region.types';
import {
  answerOptionQuestion,
  type RegionAnswers,
  selectRegion,
  selectVariant,
} from '@/features/regions/domain/regionAnswers';
import { findOptionQuestion } from '@/features/regions/domain/regionQuestions';
import { listVariants } from '@/features/regions/domain/variants';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';

import { RegionModal } from './RegionModal';
import { VariantModal } from './VariantModal';

interface RegionPickerProps {
  value: RegionAnswers;
  onChange: (value: RegionAnswers) => void;
  isTipped: boolean;
  /** Shows no region, because `value` holds only a placeholder. */
  isEmpty?: boolean;
  error?: string;
}

/** The "City, state or country" field, followed by the questions that its region raises. */
export function RegionPicker({
  value,
  onChange,
  isTipped,
  isEmpty = false,
  error,
}: RegionPickerProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const today = useToday();
  const [openModal, setOpenModal] = useState<'region' | 'variant'>();
  const terms = { ...value, tipped: isTipped };
  const hints = [
    describeLegalMinimum(terms, today, locale),
    describeRuleSet(terms, today, locale).rule,
  ];
  const optionQuestion = findOptionQuestion(value.ruleSetId);

  function closeModal(): void {
    setOpenModal(undefined);
  }

  function handleRegion(region: Region): void {
    const answers = selectRegion(value, region);
    onChange(answers);
    setOpenModal(answers.needsRegionReview ? 'variant' : undefined);
  }

  function handleVariant(variantId: string | undefined): void {
    onChange(selectVariant(value, variantId));
    closeModal();
  }

  return (
    <>
      <SelectField
        label={t('regions.picker.label')}
        valueText={isEmpty ? t('regions.picker.placeholder') : getRegionName(value, t)}
        hint={isEmpty ? undefined : hints.filter(Boolean).join(' ')}
        error={error}
        onPress={() => setOpenModal('region')}
      />
      {value.needsRegionReview && listVariants(value.ruleSetId).length > 0 && (
        <ListRow
          title={getVariantQuestion(value.ruleSetId, t)}
          onPress={() => setOpenModal('variant')}
        />
      )}
      {optionQuestion && (
        <YesNoField
          label={t(`regions.optionQuestions.${optionQuestion.option}`)}
          value={
            value.needsOptionAnswer
              ? undefined
              : value.options.includes(optionQuestion.option) === optionQuestion.enablingAnswer
          }
          onChange={(answer) => onChange(answerOptionQuestion(value, optionQuestion, answer))}
        />
      )}
      {openModal === 'region' && (
        <RegionModal
          terms={terms}
          isPreselected={!isEmpty}
          onSelect={handleRegion}
          onClose={closeModal}
        />
      )}
      {openModal === 'variant' && (
        <VariantModal terms={terms} onSelect={handleVariant} onClose={closeModal} />
      )}
    </>
  );
}
