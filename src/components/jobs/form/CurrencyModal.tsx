import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { SearchField } from '@/components/forms/SearchField';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { RadioRow } from '@/components/ui/RadioRow';
import { CURRENCY_CODES } from '@/features/jobForm/domain/currencyCodes';
import { useFormatter } from '@/i18n/LocaleProvider';

const SAMPLE_CENTS = 1250;

interface CurrencyModalProps {
  value: string;
  onSelect: (currency: string) => void;
  onClose: () => void;
}

export function CurrencyModal({ value, onSelect, onClose }: CurrencyModalProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [query, setQuery] = useState('');
  const codes = [...new Set([value, ...CURRENCY_CODES])].filter((code) =>
    code.includes(query.trim().toUpperCase()),
  );
  return (
    <BottomSheet isFullHeight title={t('jobs.currency.label')} onClose={onClose}>
      <SearchField label={t('jobs.currency.search')} value={query} onChange={setQuery} />
      <FlatList
        data={codes}
        keyExtractor={(code) => code}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyState icon="search" title={t('jobs.currency.noMatch')} />}
        renderItem={({ item: code }) => (
          <RadioRow
            variant="plain"
            title={code}
            detail={formatMoney(SAMPLE_CENTS, code)}
            isSelected={code === value}
            onPress={() => onSelect(code)}
          />
        )}
      />
    </BottomSheet>
  );
}
