import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

interface YesNoFieldProps {
  label: string;
  /** Undefined selects neither answer. */
  value: boolean | undefined;
  onChange: (value: boolean) => void;
}

export function YesNoField({ label, value, onChange }: YesNoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const options = [
    { value: true, label: t('jobs.yes') },
    { value: false, label: t('jobs.no') },
  ];
  return (
    <Row wrap justify="space-between" style={[styles.field, { borderColor: colors.border }]}>
      <AppText variant="rowTitle" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.control}>
        <SegmentedControl
          label={label}
          options={options}
          value={value}
          onChange={(answer) => onChange(answer === true)}
        />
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
