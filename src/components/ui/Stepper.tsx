import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, RADII } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Touchable } from './Touchable';

type StepAction = ButtonAction & { disabled?: boolean };

interface StepperProps {
  text: string;
  previous: StepAction;
  next: StepAction;
  /** Makes the text a button. */
  textAction?: ButtonAction;
  variant?: 'pill' | 'plain';
}

/** Shows a period between a previous and a next button. */
export function Stepper({
  text,
  previous,
  next,
  textAction,
  variant = 'pill',
}: StepperProps): ReactElement {
  const { colors } = useTheme();
  const isPill = variant === 'pill';
  const textElement = (
    <AppText variant={isPill ? 'detailStrong' : 'bodyStrong'} align="center" aria-live="polite">
      {text}
    </AppText>
  );
  return (
    <Row
      gap={0}
      justify="space-between"
      style={
        isPill && [styles.pill, { backgroundColor: colors.surface, borderColor: colors.border }]
      }
    >
      <IconButton isRepeatable icon="chevron-back" {...previous} />
      {textAction ? (
        <Touchable
          label={`${textAction.label}, ${text}`}
          onPress={() => textAction.onPress()}
          style={styles.textButton}
        >
          {textElement}
        </Touchable>
      ) : (
        textElement
      )}
      <IconButton isRepeatable icon="chevron-forward" {...next} />
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { borderWidth: 1, borderRadius: RADII.sheet },
  textButton: { flexShrink: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
