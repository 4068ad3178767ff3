import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { JOB_SECTIONS, type JobSection } from '@/features/jobForm/application/jobSections';
import { useJobValue } from '@/features/jobForm/application/useJobForm';
import { RADII, SPACING } from '@/theme/metrics';

import { DifferentialsSection } from './DifferentialsSection';
import { ExtrasSection } from './ExtrasSection';
import { PayPeriodFields } from './PayPeriodFields';
import { RolesSection } from './RolesSection';
import { TimeClockSection } from './TimeClockSection';
import { TipOutsSection } from './TipOutsSection';
import type { OpenSections } from './useOpenSections';
import { WorkweekSection } from './WorkweekSection';

const SECTION_VIEWS: Record<JobSection, { icon: IconName; Fields: ComponentType }> = {
  payPeriod: { icon: 'calendar-outline', Fields: PayPeriodFields },
  rates: { icon: 'trending-up-outline', Fields: RolesSection },
  tipOuts: { icon: 'people-outline', Fields: TipOutsSection },
  workweek: { icon: 'hourglass-outline', Fields: WorkweekSection },
  differentials: { icon: 'moon-outline', Fields: DifferentialsSection },
  timeClock: { icon: 'time-outline', Fields: TimeClockSection },
  extras: { icon: 'options-outline', Fields: ExtrasSection },
};

export function JobSections({ isOpen, toggleSection, handleLayout }: OpenSections): ReactElement {
  const { t } = useTranslation();
  const isTipped = useJobValue('tipped');
  const hasTipOutRules = useJobValue('tipOutRules').length > 0;
  const payPeriod = useJobValue('payPeriod');
  const isHidden: Partial<Record<JobSection, boolean>> = {
    tipOuts: !isTipped && !hasTipOutRules,
  };

  function renderSection(section: JobSection): ReactElement | null {
    const isExpanded = isOpen(section);
    if (isHidden[section] && !isExpanded) return null;

    const { icon, Fields } = SECTION_VIEWS[section];
    const detail =
      section === 'payPeriod'
        ? t(`jobs.payPeriod.kinds.${payPeriod}`)
        : t(`jobs.sections.${section}.detail`);
    return (
      <Card
        key={section}
        style={styles.section}
        onLayout={({ nativeEvent }) => handleLayout(section, nativeEvent.layout.y)}
      >
        <ListRow
          variant="plain"
          icon={icon}
          title={t(`jobs.sections.${section}.title`)}
          detail={detail}
          isExpanded={isExpanded}
          trailing={
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
          }
          onPress={() => toggleSection(section)}
        />
        {isExpanded && (
          <View style={styles.fields}>
            <Fields />
          </View>
        )}
      </Card>
    );
  }

  return <>{JOB_SECTIONS.map(renderSection)}</>;
}

const styles = StyleSheet.create({
  section: { borderRadius: RADII.tile, paddingHorizontal: SPACING.gap, paddingVertical: 2, gap: 0 },
  fields: { gap: SPACING.gap, paddingTop: 4, paddingBottom: SPACING.gap },
});
