import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';

export function ReportFigure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row accessible aria-label={`${label}, ${value}`} justify="space-between" wrap>
      <AppText variant="detail" color="textMuted">
        {label}
      </AppText>
      <AppText variant="figure">{value}</AppText>
    </Row>
  );
}
