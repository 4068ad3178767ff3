import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard } from 'react-native';

import { SearchField } from '@/components/forms/SearchField';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { RadioRow } from '@/components/ui/RadioRow';
import { listRegions, searchRegions } from '@/features/regions/application/regionSearch';
import { getRuleSetName } from '@/features/regions/application/ruleSetText';
import { useLocale } from '@/i18n/LocaleProvider';

import { RuleSetSummary } from './RuleSetSummary';

interface RegionModalProps {
  value: string;
  onSelect: (ruleSetId: string) => void;
  onClose: () => void;
}

/** A tap shows a region's rules, and the footer button confirms it. */
export function RegionModal({ value, onSelect, onClose }: RegionModalProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState(value);
  const regions = useMemo(() => listRegions(value, locale), [value, locale]);

  function previewRegion(ruleSetId: string): void {
    Keyboard.dismiss();
    setSelectedId(ruleSetId);
  }

  return (
    <BottomSheet
      isFullHeight
      title={t('jobs.region.label')}
      onClose={onClose}
      footer={
        <Button
          label={t('jobs.region.confirm', { name: getRuleSetName(selectedId, t) })}
          onPress={() => onSelect(selectedId)}
        />
      }
    >
      <SearchField label={t('jobs.region.search')} value={query} onChange={setQuery} />
      <FlatList
        data={searchRegions(regions, query)}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        renderItem={({ item: { id, name, countryName } }) => (
          <>
            <RadioRow
              variant="plain"
              title={name}
              detail={countryName}
              isSelected={id === selectedId}
              onPress={() => previewRegion(id)}
            />
            {id === selectedId && <RuleSetSummary ruleSetId={id} />}
          </>
        )}
      />
    </BottomSheet>
  );
}
