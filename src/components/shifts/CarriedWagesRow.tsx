import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import type { CurrencyAmount } from '@/features/shifts/domain/netTips';
import { useFormatter } from '@/i18n/LocaleProvider';

/** The wages that a set workday moves into or out of a period, so that its rows add up. */
export function CarriedWagesRow({ cents, currency }: CurrencyAmount): ReactElement {
  const { t } = useTranslation();
  const { formatSignedMoney } = useFormatter();
  return (
    <Row justify="space-between">
      <AppText variant="detail" color="textMuted">
        {t(cents > 0 ? 'shifts.carriedIn' : 'shifts.carriedOut')}
      </AppText>
      <AppText variant="detailStrong" color="textMuted" style={styles.amount}>
        {formatSignedMoney(cents, currency)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ amount: { flexShrink: 0 } });
