import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountRow } from '@/components/ui/AmountRow';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { PayExplanation } from '@/features/pay/application/payExplanations';
import { formatClockTimes } from '@/features/shifts/application/shiftText';
import { useFormatter } from '@/i18n/LocaleProvider';

interface PayExplanationModalProps {
  explanation: PayExplanation;
  onClose: () => void;
}

export function PayExplanationModal({
  explanation: { title, amount, arithmetic, rules, source, shifts },
  onClose,
}: PayExplanationModalProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();

  function openShift(shiftId: string): void {
    onClose();
    navigation.navigate('ShiftEditor', { mode: 'edit', shiftId, returnsToCaller: true });
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <View>
        <AppText variant="amount">{amount}</AppText>
        {arithmetic ? <AppText color="textMuted">{arithmetic}</AppText> : null}
      </View>
      <Card>
        <SectionLabel title={t('pay.ruleTitle')} />
        {rules.map((text) => (
          <AppText key={text}>{text}</AppText>
        ))}
        {source ? (
          <AppText variant="detail" color="textMuted">
            {source}
          </AppText>
        ) : null}
      </Card>
      {shifts.length > 0 && (
        <Card>
          <SectionLabel title={t('common.shiftCount', { count: shifts.length })} />
          {shifts.map(({ shift, share }) => (
            <AmountRow
              key={shift.id}
              title={formatter.formatDate(shift.date, 'weekdayMonthDay')}
              detail={formatClockTimes(shift.time, formatter)}
              amount={share}
              onPress={() => openShift(shift.id)}
            />
          ))}
        </Card>
      )}
    </BottomSheet>
  );
}
