import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { LockBadge } from '@/components/ui/LockBadge';
import { Row } from '@/components/ui/Row';
import { useFeatureAccess } from '@/features/billing/application/useFeatureAccess';
import type { Job } from '@/features/jobs/domain/job.types';
import { getTerms } from '@/features/jobs/domain/terms';
import { createTipOutFields } from '@/features/shifts/application/shiftFormValues';
import { useShiftForm, useShiftFormValue } from '@/features/shifts/application/useShiftForm';
import { getStartDate } from '@/features/shifts/domain/clockTime';
import { areTipOutRulesEqual } from '@/features/shifts/domain/tipOut';

/** Applies the job's current rules to a shift that has others, or leads to setting some up. */
export function TipOutRulesButton({ job }: { job: Job }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAllowed, runWithAccess } = useFeatureAccess('tipOutRules');
  const { getValues, updateValues } = useShiftForm();
  const shiftRules = useShiftFormValue(({ tipOutRules }) => tipOutRules);
  const [hasOpenedJobForm, setHasOpenedJobForm] = useState(false);
  const hasJobRules = job.tipOutRules.length > 0;
  const label = t(hasJobRules ? 'editor.tipOut.useJobRules' : 'editor.tipOut.setUpRules');
  const isTipped = useShiftFormValue(
    ({ clockTime }) => getTerms(job, getStartDate(clockTime)).tipped,
  );
  const isOffered = hasJobRules
    ? !areTipOutRulesEqual(shiftRules, job.tipOutRules)
    : isTipped && shiftRules.length === 0;

  function copyJobRules(): void {
    updateValues(createTipOutFields(job.tipOutRules, getValues('categorySales')));
  }

  function applyJobRules(): void {
    copyJobRules();
    updateValues({ isTipOutTyped: false, tipOut: '' });
  }

  function openJobRules(): void {
    setHasOpenedJobForm(true);
    navigation.navigate('JobForm', { jobId: job.id, openSection: 'tipOuts' });
  }

  const handleRulesCreated = useEffectEvent(copyJobRules);

  useEffect(() => {
    if (hasOpenedJobForm && hasJobRules) handleRulesCreated();
  }, [hasOpenedJobForm, hasJobRules]);

  if (!isOffered) return null;
  return (
    <Row>
      <View style={styles.chip}>
        <Chip
          icon="calculator-outline"
          label={label}
          accessibilityLabel={isAllowed ? label : `${label}, ${t('common.proFeature')}`}
          onPress={() => runWithAccess(hasJobRules ? applyJobRules : openJobRules)}
        />
      </View>
      {!isAllowed && <LockBadge />}
    </Row>
  );
}

const styles = StyleSheet.create({ chip: { flexShrink: 1 } });
