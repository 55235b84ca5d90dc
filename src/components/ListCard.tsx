import { Children, Fragment, isValidElement } from 'react';
import { View } from 'react-native';

import { spacing } from '@/theme';

import { Card, type CardProps } from './Card';
import { Divider } from './Divider';

/** A card of rows with a divider between them. */
export function ListCard({ children, style, ...cardProps }: CardProps) {
  const hasTitle = cardProps.title !== undefined;
  const padding = { paddingTop: hasTitle ? spacing.lg : spacing.xs, paddingBottom: spacing.xs };
  return (
    <Card {...cardProps} style={[padding, style]}>
      <View>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {(index > 0 || hasTitle) && <Divider />}
              {row}
            </Fragment>
          ))}
      </View>
    </Card>
  );
}
