import Svg, { Path, Rect } from 'react-native-svg';

import { useColors } from '../../theme/ThemeProvider';
import { Line } from './shapes';

/** The app's mark: a house with a receipt's torn edge and a check. */
export function Logo({ size }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={26} fill={colors['art-orange']} />
      <Path d="M50 17l29 22v43l-9.67-7-9.66 7L50 75l-9.67 7-9.66-7L21 82V39z" fill={colors.white} />
      <Line d="M37 52l9 9 17-19" color={colors['art-orange']} width={7} />
    </Svg>
  );
}
