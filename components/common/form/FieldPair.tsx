import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/common/Row';

const MIN_FIELD_WIDTH = 130;

/** Two short fields side by side. They stack when the font scale leaves too little width. */
export function FieldPair({
  children: [firstField, secondField],
}: {
  children: [ReactElement, ReactElement];
}) {
  const { fontScale } = useWindowDimensions();
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };

  return (
    <Row wrap gap="md" align="flex-start">
      <View style={fieldStyle}>{firstField}</View>
      <View style={fieldStyle}>{secondField}</View>
    </Row>
  );
}
