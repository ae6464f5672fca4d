import type { PropsWithChildren } from 'react';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  /** At the far end of the label's line, such as "Optional" or a character count. */
  note?: string;
  error?: string;
}

/** A label above a control, and its error below. */
export function Field({ label, note, error, children }: PropsWithChildren<FieldProps>) {
  return (
    <Column style={{ gap: 6 }}>
      <Row gap="xs" justify="space-between">
        <Text variant="smallBold">{label}</Text>
        <Text variant="small" color="textSecondary">
          {note}
        </Text>
      </Row>
      {children}
      <FieldError message={error} />
    </Column>
  );
}
