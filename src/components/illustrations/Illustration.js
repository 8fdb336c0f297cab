import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '../../theme/ThemeProvider';
import { SCENES } from './scenes';

const VIEW_WIDTH = 300;
const VIEW_HEIGHT = 220;

/** A decorative drawing. `name` is a key of SCENES. */
export function Illustration({ name = 'property', width }) {
  const colors = useColors();
  const Scene = SCENES[name];
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <Circle cx={150} cy={110} r={105} fill={colors['art-halo']} />
        <Scene colors={colors} />
      </Svg>
    </View>
  );
}
