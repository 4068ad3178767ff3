import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { IconButton } from './IconButton';
import { Row } from './Row';

type StepAction = ButtonAction & { disabled?: boolean };

interface StepperProps {
  text: string;
  previous: StepAction;
  next: StepAction;
  variant?: 'pill' | 'plain';
}

/** Shows a period between a previous and a next button. */
export function Stepper({ text, previous, next, variant = 'pill' }: StepperProps): ReactElement {
  const { colors } = useTheme();
  const isPill = variant === 'pill';
  return (
    <Row
      gap={0}
      justify="space-between"
      style={
        isPill && [styles.pill, { backgroundColor: colors.surface, borderColor: colors.border }]
      }
    >
      <IconButton icon="chevron-back" {...previous} />
      <AppText variant={isPill ? 'detailStrong' : 'bodyStrong'} align="center" aria-live="polite">
        {text}
      </AppText>
      <IconButton icon="chevron-forward" {...next} />
    </Row>
  );
}

const styles = StyleSheet.create({ pill: { borderWidth: 1, borderRadius: RADII.sheet } });
