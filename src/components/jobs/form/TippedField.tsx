import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useJobField } from '@/features/jobForm/application/useJobForm';
import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

export function TippedField(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tipped = useJobField('tipped');
  const options = [
    { value: true, label: t('jobs.yes') },
    { value: false, label: t('jobs.no') },
  ];
  return (
    <Row wrap justify="space-between" style={[styles.field, { borderColor: colors.border }]}>
      <AppText variant="rowTitle">{t('jobs.tipped')}</AppText>
      <View style={styles.control}>
        <SegmentedControl label={t('jobs.tipped')} options={options} {...tipped} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    borderWidth: 1.5,
    borderRadius: RADII.field,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 6,
  },
  control: { minWidth: 112 },
});
