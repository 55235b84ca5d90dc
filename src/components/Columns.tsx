import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from './Row';

interface ColumnsProps {
  children: ReactNode;
  minimumWidth?: number;
}

/** Equal columns that wrap when the screen is narrow or the text is large. */
export function Columns({ children, minimumWidth = 140 }: ColumnsProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row align="flex-start" wrap>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: minimumWidth * fontScale }}>
              {child}
            </View>
          ),
      )}
    </Row>
  );
}
