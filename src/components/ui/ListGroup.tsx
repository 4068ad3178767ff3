import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';
import { SectionLabel } from './SectionLabel';

interface ListGroupProps {
  title: string;
  /** Rows of the `plain` variant. Any but the first may be `false`. */
  children: ReactNode;
}

export function ListGroup({ title, children }: ListGroupProps): ReactElement {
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
