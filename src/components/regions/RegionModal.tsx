import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard } from 'react-native';

import { SearchField } from '@/components/forms/SearchField';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Notice } from '@/components/ui/Notice';
import { RadioRow } from '@/components/ui/RadioRow';
import {
  listRegions,
  type RegionEntry,
  searchRegions,
} from '@/features/regions/application/regionSearch';
import type { MinimumTerms, Region } from '@/features/regions/domain/region.types';
import { getRuleSet } from '@/features/regions/domain/ruleSets';
import { useLocale } from '@/i18n/LocaleProvider';

import { RuleSetSummary } from './RuleSetSummary';

interface RegionModalProps {
  /** The regions of its country are listed first. */
  terms: MinimumTerms;
  /** False when the region of `terms` is not the user's own choice. */
  isPreselected: boolean;
  /** Limits the list to the regions that pay in this currency. */
  currency?: string;
  onSelect: (region: Region) => void;
  onClose: () => void;
}

/** A tap shows a region's rules, and the footer button confirms it. Only a search lists cities. */
export function RegionModal({
  terms,
  isPreselected,
  currency,
  onSelect,
  onClose,
}: RegionModalProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { countryCode } = getRuleSet(terms.ruleSetId);
  const entries = useMemo(
    () =>
      listRegions(countryCode, locale).filter(
        ({ ruleSetId }) => !currency || getRuleSet(ruleSetId).currency === currency,
      ),
    [countryCode, currency, locale],
  );
  const currentEntries = entries.filter(
    ({ ruleSetId, variantId }) =>
      isPreselected && ruleSetId === terms.ruleSetId && variantId === terms.variantId,
  );
  const [query, setQuery] = useState('');
  const [selectedEntry, setSelectedEntry] = useState(currentEntries[0]);
  const matches = searchRegions(entries, query);
  const defaultEntries = new Set([
    ...(query === '' ? currentEntries : []),
    ...entries.filter((entry) => !entry.variantId),
  ]);

  function changeQuery(text: string): void {
    setQuery(text);
    setSelectedEntry(undefined);
  }

  function previewEntry(entry: RegionEntry): void {
    Keyboard.dismiss();
    setSelectedEntry(entry);
  }

  function renderEntry({ item: entry }: { item: RegionEntry }): ReactElement {
    const { ruleSetId, variantId } = entry;
    return (
      <>
        <RadioRow
          variant="plain"
          title={entry.name}
          detail={entry.parentName}
          isSelected={entry === selectedEntry}
          onPress={() => previewEntry(entry)}
        />
        {entry === selectedEntry && <RuleSetSummary terms={{ ...terms, ruleSetId, variantId }} />}
      </>
    );
  }

  return (
    <BottomSheet
      isFullHeight
      title={t('regions.picker.label')}
      onClose={onClose}
      footer={
        selectedEntry && (
          <Button
            label={t('regions.picker.confirm', { name: selectedEntry.name })}
            onPress={() => onSelect(selectedEntry)}
          />
        )
      }
    >
      <SearchField label={t('regions.picker.search')} value={query} onChange={changeQuery} />
      {query.trim() !== '' && matches.length === 0 && (
        <Notice tone="accent" message={t('regions.picker.notListed', { query: query.trim() })} />
      )}
      <FlatList
        data={matches.length > 0 ? matches : [...defaultEntries]}
        keyExtractor={({ ruleSetId, variantId }) => `${ruleSetId}/${variantId}`}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        renderItem={renderEntry}
        ListFooterComponent={
          matches[0]?.variantId ? (
            <AppText variant="detail" color="textMuted">
              {t('regions.picker.otherCity')}
            </AppText>
          ) : null
        }
      />
    </BottomSheet>
  );
}
