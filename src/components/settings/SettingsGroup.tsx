import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { SectionLabel } from '@/components/ui/SectionLabel';

interface SettingsGroupProps {
  title: string;
  /** Rows of the `plain` variant. Any but the first may be `false`. */
  children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  return (
    <>
      <SectionLabel title={title} />
      <Card style={styles.card}>
        {Children.map(children, (row, index) =>
          row ? (
            <>
              {index > 0 && <Divider />}
              {row}
            </>
          ) : null,
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 4, gap: 0 } });
