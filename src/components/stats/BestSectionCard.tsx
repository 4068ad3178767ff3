import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { useLocale } from '@/i18n/LocaleProvider';

import { CardSummary } from './CardSummary';
import type { StatsCardProps } from './statsCard.types';
import { formatTipRate } from './statsText';

interface BestSectionCardProps extends StatsCardProps {
  showsJob: boolean;
}

export function BestSectionCard({
  stats,
  currency,
  showsJob,
}: BestSectionCardProps): ReactElement | null {
  const { t } = useTranslation();
  const locale = useLocale();
  const { bestSection } = stats.tips;
  if (!bestSection) return null;
  const { section, jobName } = bestSection;

  return (
    <Card>
      <CardSummary
        title={t('stats.bestSection')}
        headline={showsJob ? `${section} · ${jobName}` : section}
        detail={formatTipRate(locale, bestSection, currency)}
      />
    </Card>
  );
}
