import { Fragment, type ReactNode } from 'react';

import { useOwnerId } from '@/hooks/useSession';

interface OwnerBoundaryProps {
  children: ReactNode;
}

/** Remounts a screen when the member changes, so that nothing one person typed or opened is left for the next. */
export default function OwnerBoundary({ children }: OwnerBoundaryProps) {
  return <Fragment key={useOwnerId()}>{children}</Fragment>;
}
