import type { ReactElement } from 'react';
import { scaleWithText } from '@/design/typography';
import { Column, Row } from '../layout';

const MIN_FIELD_WIDTH = 130;

/** Two equally wide fields on one line. They stack when large text needs the width. */
export function FieldPair({ children: [firstField, secondField] }: { children: [ReactElement, ReactElement] }) {
  const fieldStyle = { flexGrow: 1, flexBasis: scaleWithText(MIN_FIELD_WIDTH) };
  return (
    <Row gap="sm" align="flex-start" isWrapping>
      <Column style={fieldStyle}>{firstField}</Column>
      <Column style={fieldStyle}>{secondField}</Column>
    </Row>
  );
}
