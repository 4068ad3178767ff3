import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ChoiceProps } from '@/components/ui/choice.types';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

export function YesNoField(props: Omit<ChoiceProps<boolean>, 'options'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const options = [
    { value: true, label: t('jobs.yes') },
    { value: false, label: t('jobs.no') },
  ];
  return (
    <Row wrap justify="space-between" style={[styles.field, { borderColor: colors.border }]}>
      <AppText variant="rowTitle" style={styles.label}>
        {props.label}
      </AppText>
      <View style={styles.control}>
        <SegmentedControl options={options} {...props} />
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
  label: { flexBasis: 120, flexGrow: 1 },
  control: { minWidth: 112 },
});
