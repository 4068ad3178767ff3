import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { parseTipAmounts } from '@/features/shifts/application/parseShiftForm';
import { useShiftFormValue } from '@/features/shifts/application/useShiftForm';
import { calculateNetTipsCents } from '@/features/shifts/domain/netTips';
import { useFormatter } from '@/i18n/LocaleProvider';

interface EditorFooterProps {
  currency: string;
  isBusy: boolean;
  onSave: () => void;
}

export function EditorFooter({ currency, isBusy, onSave }: EditorFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const netTipsCents = useShiftFormValue((values) =>
    calculateNetTipsCents(parseTipAmounts(values)),
  );
  const netTips = formatMoney(netTipsCents, currency);
  return (
    <Row wrap>
      <View accessible aria-label={`${t('editor.netTips')}, ${netTips}`} style={styles.column}>
        <AppText variant="detail" color="textMuted">
          {t('editor.netTips')}
        </AppText>
        <AppText variant="heading" color={netTipsCents < 0 ? 'negative' : 'textPrimary'}>
          {netTips}
        </AppText>
      </View>
      <Button label={t('editor.save')} isLoading={isBusy} onPress={onSave} style={styles.column} />
    </Row>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, minWidth: '45%' } });
