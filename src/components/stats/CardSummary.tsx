import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SectionLabel } from '@/components/ui/SectionLabel';

interface CardSummaryProps {
  title: string;
  headline: string;
  detail?: string;
}

/** The top of a card: its title, and its main result as text. */
export function CardSummary({ title, headline, detail }: CardSummaryProps): ReactElement {
  return (
    <>
      <SectionLabel title={title} />
      <View>
        <AppText variant="value">{headline}</AppText>
        {detail ? (
          <AppText variant="detail" color="textMuted">
            {detail}
          </AppText>
        ) : null}
      </View>
    </>
  );
}
