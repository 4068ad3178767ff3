import type { ReactElement, ReactNode } from 'react';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '@/theme/metrics';

const STAGGER_MS = 60;

const ENTRANCE: CSSAnimationProperties = {
  animationName: {
    from: { opacity: 0, transform: [{ translateY: 18 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  animationDuration: 260,
  animationTimingFunction: 'ease-out',
  animationFillMode: 'backwards',
};

interface FadeInProps {
  /** The position on the screen, from 0. Each starts a little after the one before. */
  index?: number;
  children: ReactNode;
}

export function FadeIn({ index = 0, children }: FadeInProps): ReactElement {
  const animation = useReducedMotion() ? {} : { ...ENTRANCE, animationDelay: index * STAGGER_MS };
  return <Animated.View style={{ gap: SPACING.gap, ...animation }}>{children}</Animated.View>;
}
