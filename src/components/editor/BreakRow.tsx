import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Touchable } from '@/components/ui/Touchable';
import { useModalState } from '@/components/ui/useModalState';
import { formatInterval } from '@/features/shifts/application/shiftText';
import { setBreaks } from '@/features/shifts/domain/clockTimeEdits';
import type { Break } from '@/features/shifts/domain/shift.types';
import { findBreakError } from '@/features/shifts/domain/shiftValidation';
import { useFormatter } from '@/i18n/LocaleProvider';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { BreakModal } from './BreakModal';
import type { ClockTimeProps } from './PunchFields';

export function BreakRow({
  time,
  shiftBreak,
  onChange,
}: ClockTimeProps & { shiftBreak: Break }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const modal = useModalState();
  const error = findBreakError(time, shiftBreak);
  const times = formatInterval(time, shiftBreak, formatter);

  function setPaid(paid: boolean): void {
    const breaks = time.breaks.map((other) => (other === shiftBreak ? { ...other, paid } : other));
    onChange(setBreaks(time, breaks));
  }

  return (
    <>
      <Row
        wrap
        rowGap={0}
        style={[styles.row, { borderColor: error ? colors.negative : colors.border }]}
      >
        <Touchable
          label={`${t('editor.break.title')}, ${times}`}
          onPress={modal.open}
          style={styles.times}
        >
          <Icon name="cafe-outline" />
          <AppText>{times}</AppText>
        </Touchable>
        <SegmentedControl
          label={t('editor.break.payLabel')}
          options={[
            { value: true, label: t('editor.break.paid') },
            { value: false, label: t('editor.break.unpaid') },
          ]}
          value={shiftBreak.paid}
          onChange={setPaid}
        />
      </Row>
      {error && (
        <Notice
          tone="negative"
          message={t(`editor.errors.${error}`)}
          actions={[{ label: t('editor.break.change'), onPress: modal.open }]}
        />
      )}
      {modal.isOpen && (
        <BreakModal
          time={time}
          editedBreak={shiftBreak}
          onChange={onChange}
          onClose={modal.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { padding: 6, borderWidth: 1, borderRadius: RADII.field },
  times: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingLeft: 6,
  },
});
