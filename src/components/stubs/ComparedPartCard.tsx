import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useSave } from '@/core/useSave';
import type { Job } from '@/features/jobs/domain/job.types';
import {
  describeAdjustment,
  describeAmounts,
  explainDifference,
} from '@/features/stubs/application/comparisonText';
import type { StubAnalysis } from '@/features/stubs/application/stubCauses';
import { saveCardFee } from '@/features/stubs/application/tipTermActions';
import { getBalanceCents, isPartChecked } from '@/features/stubs/domain/comparedPart';
import type { ComparedPart } from '@/features/stubs/domain/comparison.types';
import { useLocale } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import { SPACING } from '@/theme/metrics';

interface ComparedPartCardProps {
  job: Job;
  part: ComparedPart;
  analysis: StubAnalysis;
}

export function ComparedPartCard({ job, part, analysis }: ComparedPartCardProps): ReactElement {
  const { t, formatter } = useLocale();
  const services = useServices();
  const { runSave, isSaving } = useSave();
  const textContext = { t, formatter, currency: job.currency };
  const balanceCents = getBalanceCents(part);
  const explanation = explainDifference(part, analysis, textContext);
  const cause = analysis.causes[part.kind];
  const { period } = analysis.paycheck;

  return (
    <Card style={styles.card}>
      <Row accessible wrap justify="space-between">
        <AppText variant="bodyStrong">{t(`stubs.parts.${part.kind}`)}</AppText>
        {isPartChecked(part) ? (
          <AppText variant="rowAmount" color={balanceCents < 0 ? 'negative' : 'textPrimary'}>
            {balanceCents === 0
              ? t('stubs.noDifference')
              : formatter.formatSignedMoney(balanceCents, job.currency)}
          </AppText>
        ) : (
          <AppText variant="rowAmount" color="caution">
            {t('stubs.notChecked')}
          </AppText>
        )}
      </Row>
      <AppText variant="detail" color="textMuted">
        {describeAmounts([part], textContext)}
      </AppText>
      {part.adjustments.map((adjustment) => (
        <AppText key={adjustment.kind}>{describeAdjustment(adjustment, textContext)}</AppText>
      ))}
      {explanation ? <AppText>{explanation}</AppText> : null}
      {cause?.kind === 'cardFee' && !cause.isForbidden && (
        <Button
          variant="tinted"
          label={t('stubs.saveCardFee', { percent: formatter.formatPercent(cause.percent) })}
          isLoading={isSaving}
          onPress={() => void runSave(() => saveCardFee(services, job.id, period, cause.percent))}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 4 }, button: { marginTop: SPACING.small } });
