import type { TFunction } from 'i18next';

import type { Locale } from '@/i18n/locale';
import type { CalendarDate } from '@/utils/calendarDate';

import { findLegalMinimum } from '../domain/legalMinimum';
import type { MinimumTerms, Region } from '../domain/region.types';
import { getRuleSet } from '../domain/ruleSets';
import { findVariant, listVariants } from '../domain/variants';
import { getRuleSetName } from './ruleSetText';

interface VariantAnswer {
  variantId: string | undefined;
  name: string;
}

/** Returns "Chicago, Illinois", "United Kingdom · Under 18" or "Texas". */
export function getRegionName(region: Region, t: TFunction): string {
  const ruleSetName = getRuleSetName(region.ruleSetId, t);
  const variant = findVariant(region);
  if (!variant) return ruleSetName;

  const variantName = t(`regions.variants.${variant.seriesId}`);
  return getRuleSet(region.ruleSetId).variantKind === 'age'
    ? `${ruleSetName} · ${variantName}`
    : `${variantName}, ${ruleSetName}`;
}

export function getVariantQuestion(ruleSetId: string, t: TFunction): string {
  return t(`regions.variantQuestions.${getRuleSet(ruleSetId).variantKind ?? 'area'}`);
}

/** Lists the answer that selects no variant, unless the variants are states, then each by name. */
export function listVariantAnswers(ruleSetId: string, { language, t }: Locale): VariantAnswer[] {
  const variants = listVariants(ruleSetId);
  if (!variants[0]) return [];

  const collator = new Intl.Collator(language);
  const answers = variants
    .map(({ id, seriesId }) => ({ variantId: id, name: t(`regions.variants.${seriesId}`) }))
    .sort((first, second) => collator.compare(first.name, second.name));
  if (getRuleSet(ruleSetId).variantKind === 'state') return answers;
  const name = t(`regions.noVariant.${variants[0].tableId}`, {
    defaultValue: t('regions.names.custom'),
  });
  return [{ variantId: undefined, name }, ...answers];
}

/** Returns "Minimum wage $17.05, or $12.96 before tips.", or undefined where none is bundled. */
export function describeLegalMinimum(
  terms: MinimumTerms,
  date: CalendarDate,
  { t, formatter }: Locale,
): string | undefined {
  const { currency } = getRuleSet(terms.ruleSetId);
  const legalMinimum = findLegalMinimum(terms, date);
  if (!legalMinimum || !currency) return undefined;

  const minimum = formatter.formatMoney(legalMinimum.minWageCents, currency);
  if (legalMinimum.minCashWageCents === undefined) return t('regions.minimum', { minimum });
  const cashMinimum = formatter.formatMoney(legalMinimum.minCashWageCents, currency);
  return t('regions.minimumWithCash', { minimum, cashMinimum });
}
