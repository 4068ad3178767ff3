import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Row';

interface SectionLabelProps {
  title: string;
  /** Shown at the right. */
  detail?: string;
}

export function SectionLabel({ title, detail }: SectionLabelProps): ReactElement {
  return (
    <Row wrap justify="space-between" rowGap={2} style={styles.row}>
      <AppText role="heading" variant="label" color="textMuted">
        {title}
      </AppText>
      {detail ? (
        <AppText variant="detail" color="textMuted">
          {detail}
        </AppText>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: 2 } });
