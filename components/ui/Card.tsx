import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className, ...viewProps }: ViewProps): ReactElement {
  return (
    <View
      className={clsx('rounded-card border border-border bg-surface', className)}
      {...viewProps}
    />
  );
}

/** A card of rows with a divider between each two children. */
export function CardGroup({ children, className, ...viewProps }: ViewProps): ReactElement {
  return (
    <Card className={clsx('px-3.5', className)} {...viewProps}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View className="h-px bg-border" />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}
