import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Divider } from '@/components/Card';

/** Several rows of a `Card` from one component. The card divides only its direct children. */
export function Divided({ children }: { children: ReactNode }) {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ));
}
