import { Circle, G, Path, Rect } from 'react-native-svg';

export function Line({ d, color, width = 5 }) {
  return (
    <Path
      d={d}
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    />
  );
}

export function Ground({ colors }) {
  return <Line d="M18 200H282" color={colors['art-outline']} />;
}

export function CheckBadge({ colors, transform }) {
  return (
    <G transform={transform}>
      <Circle r={19} fill={colors.success} />
      <Line d="M-9 1l6 6 12-13" color={colors.white} width={4.5} />
    </G>
  );
}

export function AlertBadge({ colors, transform }) {
  return (
    <G transform={transform}>
      <Circle r={28} fill={colors['art-orange']} />
      <Line d="M0-14v16M0 14v.1" color={colors.white} width={7} />
    </G>
  );
}

/** A document of 86 by 108 units, whose origin is its top left corner. */
export function Page({ colors, transform }) {
  return (
    <G transform={transform}>
      <Rect width={86} height={108} rx={10} fill={colors.white} stroke={colors['art-line']} />
      <Line d="M18 19h32" color={colors.ink} width={8} />
      <Line d="M17 39h52M17 53h42M17 67h48" color={colors['art-line']} width={6} />
      <Line d="M50 87h20" color={colors['art-orange']} width={9} />
    </G>
  );
}

/** A bust whose origin is the middle of its base. */
export function Person({ colors, color, transform }) {
  return (
    <G transform={transform}>
      <Path d="M-48 0v-26a48 46 0 0 1 96 0V0z" fill={color} />
      <Path d="M-13-70l13 18 13-18z" fill={colors['art-cream']} />
      <Circle cy={-104} r={28} fill={colors['art-cream']} stroke={color} strokeWidth={3} />
      <Path
        d="M-29.5-102a29.5 31 0 1 1 59 0c-16 0-28-5-36-14-5 8-13 13-23 14z"
        fill={colors['art-outline']}
      />
      <Line d="M-8-91q8 7 16 0" color={colors['art-brown']} width={3} />
    </G>
  );
}
