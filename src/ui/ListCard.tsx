import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a `Divider` between its children. */
export function ListCard({ children }: PropsWithChildren) {
  return (
    <Card flush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
