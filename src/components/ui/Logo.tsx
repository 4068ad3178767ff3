import { type ReactElement, useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { LIGHT_COLORS } from '@/theme/colors';
import { LOGO } from '@/theme/logo';

export function Logo({ size }: { size: number }): ReactElement {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`} aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="1" x2="1" y2="0">
          <Stop offset="0" stopColor={LIGHT_COLORS.accent} />
          <Stop offset="1" stopColor={LIGHT_COLORS.accentEnd} />
        </LinearGradient>
      </Defs>
      <Path d={LOGO.lidPath + LOGO.jarPath} fill={`url(#${gradientId})`} />
      <Path
        d={LOGO.handsPath}
        fill="none"
        stroke={LIGHT_COLORS.surface}
        strokeWidth={LOGO.handsWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
