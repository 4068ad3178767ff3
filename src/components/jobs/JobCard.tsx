import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { mayHaveShifts } from '@/features/jobForm/application/jobActions';
import type { Job } from '@/features/jobs/domain/job.types';
import { getPaidRateCents, getRate } from '@/features/jobs/domain/rates';
import { listRoles } from '@/features/jobs/domain/roles';
import { getTerms } from '@/features/jobs/domain/terms';
import { getRegionName } from '@/features/regions/application/regionText';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { useRecordQuery } from '@/services/useRecordQuery';
import { SPACING } from '@/theme/metrics';

import { DeleteJobChip } from './DeleteJobChip';
import { JobActionChip } from './JobActionChip';

interface JobCardProps {
  job: Job;
  isLocked: boolean;
  /** Chips shown after Edit. */
  children: ReactNode;
}

export function JobCard({ job, isLocked, children }: JobCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatHourlyRate } = useFormatter();
  const today = useToday();
  const isDeletable = useRecordQuery((records) => !mayHaveShifts(records, job.id));
  const rateTexts = listRoles(job).map((role) => {
    const rateText = formatHourlyRate(getPaidRateCents(getRate(job, role.id, today)), job.currency);
    return role.name ? `${role.name} ${rateText}` : rateText;
  });
  const { paySchedule, ruleSetId, variantId } = getTerms(job, today);
  const terms: { icon: IconName; text: string }[] = [
    { icon: 'cash-outline', text: rateTexts.join('\n') },
    { icon: 'location-outline', text: getRegionName({ ruleSetId, variantId }, t) },
    { icon: 'calendar-outline', text: t(`jobs.payPeriod.kinds.${paySchedule.kind}`) },
  ];

  function openForm(): void {
    navigation.navigate('JobForm', { jobId: job.id });
  }

  return (
    <Card style={styles.card}>
      <ListRow
        variant="plain"
        icon={job.archived ? 'archive-outline' : 'briefcase-outline'}
        title={job.name}
        detail={job.employer}
        isLocked={isLocked}
        onPress={openForm}
      />
      {terms.map(({ icon, text }) => (
        <Row key={icon}>
          <Icon name={icon} size={16} color="textMuted" />
          <AppText variant="detail">{text}</AppText>
        </Row>
      ))}
      <Row wrap rowGap={0}>
        <JobActionChip
          job={job}
          icon="create-outline"
          label={t('jobs.list.edit')}
          onPress={openForm}
        />
        {children}
        {isDeletable && <DeleteJobChip job={job} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6, paddingBottom: SPACING.gap },
});
