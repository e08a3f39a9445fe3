import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';

/** Returns the rendered children, each with a stable key. */
export function listElements(children: ReactNode): ReactElement[] {
  return Children.toArray(children).filter((child) => isValidElement(child));
}
