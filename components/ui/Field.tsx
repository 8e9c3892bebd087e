import type { ReactNode } from 'react';

import Caption from './Caption';
import Column from './Column';
import Text from './Text';

interface FieldProps {
  label?: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}

/** The label above a form control, and its error or hint below. */
export default function Field({ label, error, hint, children }: FieldProps) {
  return (
    <Column gap="xs">
      {label !== undefined && <Text variant="bodyStrong">{label}</Text>}
      {children}
      {error !== undefined && (
        <Caption role="alert" aria-live="polite" color="down">
          {error}
        </Caption>
      )}
      {error === undefined && hint !== undefined && <Caption>{hint}</Caption>}
    </Column>
  );
}
