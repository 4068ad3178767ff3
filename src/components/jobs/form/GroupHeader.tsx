import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ButtonAction } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { SPACING } from '@/theme/metrics';

interface GroupHeaderProps {
  title: string;
  variant?: 'bodyStrong' | 'detailStrong';
  removeAction: ButtonAction;
}

/** The heading of one item in a list of field groups, with the button that removes it. */
export function GroupHeader({
  title,
  variant = 'bodyStrong',
  removeAction,
}: GroupHeaderProps): ReactElement {
  return (
    <Row justify="space-between" style={styles.header}>
      <AppText role="heading" variant={variant}>
        {title}
      </AppText>
      <IconButton icon="trash-outline" color="negative" {...removeAction} />
    </Row>
  );
}

const styles = StyleSheet.create({ header: { marginVertical: -SPACING.small } });
