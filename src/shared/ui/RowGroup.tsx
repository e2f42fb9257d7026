import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/shared/theme/tokens';
import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';

type RowGroupProps = PropsWithChildren<{ title?: string; footnote?: string }>;

/** A card of rows with dividers between them. */
export function RowGroup({ title, footnote, children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title && (
        <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.caption}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote && (
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  card: { padding: 0 },
  caption: { paddingHorizontal: SPACING.xs },
});
