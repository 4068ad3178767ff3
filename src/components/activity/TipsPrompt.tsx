import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { IconBadge } from '@/components/ui/IconBadge';
import { Row } from '@/components/ui/Row';
import { useSave } from '@/core/useSave';
import { useIsFeatureAllowed } from '@/features/billing/application/useFeatureAccess';
import { confirmTips } from '@/features/clock/application/noticeActions';
import type { TipsMissingNotice } from '@/features/clock/domain/activityLog.types';
import { findShiftWithoutTips } from '@/features/clock/domain/activityNotices';
import { useJob } from '@/features/jobs/application/useJobs';
import { getShiftLocalTime } from '@/features/shifts/domain/clockTime';
import { hasTips } from '@/features/shifts/domain/netTips';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import { useRecordQuery } from '@/services/useRecordQuery';
import { SPACING } from '@/theme/metrics';

export function TipsPrompt({ notice }: { notice: TipsMissingNotice }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const navigation = useNavigation();
  const services = useServices();
  const { runSave } = useSave();
  const shift = useRecordQuery(({ shiftsByMonth }) => findShiftWithoutTips(notice, shiftsByMonth));
  const job = useJob(shift?.jobId);
  const allowsTipOutRules = useIsFeatureAllowed('tipOutRules');
  if (!job || shift?.time.kind !== 'clock') return null;

  function openEditor(): void {
    navigation.navigate('ShiftEditor', { mode: 'edit', shiftId: notice.shiftId, focusTips: true });
  }

  // Only the editor applies tip-out rules, so running tips that owe a tip-out cannot skip it.
  const needsTipOut = shift.hasProvisionalTips && allowsTipOutRules && job.tipOutRules.length > 0;
  const localEnd = getShiftLocalTime(shift.time, shift.time.endMs);
  return (
    <Card style={styles.card}>
      <Row gap={SPACING.gap}>
        <IconBadge name="checkmark" tone="positive" />
        <View style={styles.summary}>
          <AppText variant="bodyStrong">{t('activity.tipsMissing.title')}</AppText>
          <AppText variant="detail" color="textMuted">
            {`${job.name} · ${formatDateTime(localEnd, 'monthDay')}`}
          </AppText>
        </View>
      </Row>
      <Columns>
        {!needsTipOut && (
          <Button
            variant="secondary"
            label={t(hasTips(shift) ? 'common.done' : 'activity.tipsMissing.skip')}
            onPress={() => void runSave(() => confirmTips(services, notice))}
          />
        )}
        <Button label={t('activity.tipsMissing.add')} onPress={openEditor} />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.gap }, summary: { flex: 1 } });
