import { useTheme } from '@Contexts/ThemeContext';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

const CORNER_RADIUS = 24;
const NOTCH_HALF_WIDTH = 54;
const NOTCH_DEPTH = 38;

interface TabBarShapeProps {
  width: number;
  height: number;
  hasNotch: boolean;
}

/** The bar's background: rounded top corners, and a curved notch under the add button. */
export function TabBarShape({ width, height, hasNotch }: TabBarShapeProps): ReactElement {
  const { colors } = useTheme();
  const notch = [
    `H${width / 2 - NOTCH_HALF_WIDTH}`,
    `c24 0 20 ${NOTCH_DEPTH} ${NOTCH_HALF_WIDTH} ${NOTCH_DEPTH}`,
    `s30 ${-NOTCH_DEPTH} ${NOTCH_HALF_WIDTH} ${-NOTCH_DEPTH}`,
  ];
  const outline = [
    `M0 ${height}V${CORNER_RADIUS}Q0 0 ${CORNER_RADIUS} 0`,
    ...(hasNotch ? notch : []),
    `H${width - CORNER_RADIUS}Q${width} 0 ${width} ${CORNER_RADIUS}V${height}Z`,
  ];

  return (
    <Svg width={width} height={height}>
      <Path d={outline.join('')} fill={colors.tabBar} />
    </Svg>
  );
}
