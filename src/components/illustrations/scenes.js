import { Circle, G, Path, Rect } from 'react-native-svg';

import { AlertBadge, CheckBadge, Ground, Line, Page, Person } from './shapes';

const WINDOWS = [99, 131, 163].flatMap((x) => [77, 117].map((y) => ({ x, y })));

function PropertyScene({ colors }) {
  const cream = colors['art-cream'];
  return (
    <>
      <Rect x={36} y={90} width={60} height={110} rx={7} fill={colors['art-yellow']} />
      <Rect x={50} y={107} width={20} height={25} rx={4} fill={cream} />
      <Rect x={50} y={145} width={20} height={25} rx={4} fill={cream} />
      <Rect x={84} y={59} width={116} height={141} rx={6} fill={colors['art-orange']} />
      <Path d="M97 26h90l15 35H82z" fill={colors['art-outline']} />
      {WINDOWS.map(({ x, y }) => (
        <Rect key={`${x},${y}`} x={x} y={y} width={21} height={26} rx={4} fill={cream} />
      ))}
      <Path d="M129 200v-27a13 13 0 0 1 26 0v27z" fill={colors['art-brown']} />
      <Ground colors={colors} />
      <Page colors={colors} transform="translate(196 74) rotate(7)" />
      <CheckBadge colors={colors} transform="translate(273 85)" />
    </>
  );
}

function TenantsScene({ colors }) {
  return (
    <>
      <Person
        colors={colors}
        color={colors['art-yellow']}
        transform="translate(192 200) scale(0.95)"
      />
      <Person
        colors={colors}
        color={colors['art-orange']}
        transform="translate(116 200) scale(1.15)"
      />
      <Ground colors={colors} />
      <CheckBadge colors={colors} transform="translate(238 62)" />
    </>
  );
}

function DocumentsScene({ colors }) {
  return (
    <>
      <Path
        d="M62 200V88a10 10 0 0 1 10-10h156a10 10 0 0 1 10 10v112z"
        fill={colors['art-yellow']}
      />
      <Page colors={colors} transform="translate(72 48) rotate(-8)" />
      <Page colors={colors} transform="translate(144 30) rotate(7)" />
      <Path
        d="M62 200l-8-72a9 9 0 0 1 9-10h60l14 12h100a9 9 0 0 1 9 10l-8 60z"
        fill={colors['art-orange']}
      />
      <Line d="M130 168h40" color={colors['art-cream']} width={9} />
      <Ground colors={colors} />
    </>
  );
}

function InspectionScene({ colors }) {
  return (
    <>
      <Rect x={82} y={36} width={124} height={164} rx={12} fill={colors['art-orange']} />
      <Rect x={93} y={50} width={102} height={139} rx={6} fill={colors.white} />
      <Rect x={119} y={26} width={50} height={30} rx={8} fill={colors['art-outline']} />
      {[84, 120, 156].map((y) => (
        <G key={y}>
          <CheckBadge colors={colors} transform={`translate(115 ${y}) scale(0.55)`} />
          <Line d={`M137 ${y}h42`} color={colors['art-line']} width={7} />
        </G>
      ))}
      <Ground colors={colors} />
      <G transform="translate(234 116) rotate(18)">
        <Line d="M0 18v56M0 56h13M0 72h16" color={colors['art-yellow']} width={9} />
        <Circle r={17} fill="none" stroke={colors['art-yellow']} strokeWidth={10} />
      </G>
    </>
  );
}

function SearchScene({ colors }) {
  return (
    <>
      <Page colors={colors} transform="translate(76 50) rotate(-6) scale(1.25)" />
      <Line d="M210 158l30 30" color={colors['art-outline']} width={14} />
      <Circle
        cx={182}
        cy={130}
        r={36}
        fill={colors['art-cream']}
        stroke={colors['art-orange']}
        strokeWidth={10}
      />
      <Line d="M163 128a20 20 0 0 1 17-17" color={colors['art-yellow']} />
    </>
  );
}

function DoneScene({ colors }) {
  return (
    <>
      <Page colors={colors} transform="translate(88 44) rotate(-5) scale(1.3)" />
      <CheckBadge colors={colors} transform="translate(204 152) scale(1.7)" />
      <Line d="M228 52v20M218 62h20M64 138v14M57 145h14" color={colors['art-yellow']} />
    </>
  );
}

function OfflineScene({ colors }) {
  return (
    <>
      <Path
        d="M98 158a34 34 0 0 1-4-68 52 52 0 0 1 100-8 38 38 0 0 1 8 76z"
        fill={colors.white}
        stroke={colors['art-line']}
      />
      <Line d="M118 104h56M118 122h36" color={colors['art-line']} width={7} />
      <AlertBadge colors={colors} transform="translate(204 152)" />
    </>
  );
}

function PhoneFailureScene({ colors }) {
  return (
    <>
      <Rect x={100} y={30} width={94} height={160} rx={16} fill={colors['art-outline']} />
      <Rect x={107} y={37} width={80} height={146} rx={10} fill={colors.white} />
      <Line d="M138 47h18" color={colors['art-outline']} />
      <Line d="M122 80h50M122 98h36M122 116h44" color={colors['art-line']} width={7} />
      <AlertBadge colors={colors} transform="translate(198 156)" />
    </>
  );
}

function NotificationsScene({ colors }) {
  return (
    <>
      <Circle cx={146} cy={44} r={10} fill={colors['art-outline']} />
      <Circle cx={146} cy={166} r={18} fill={colors['art-outline']} />
      <Path
        d="M146 46c-30 0-48 22-48 52 0 26-6 36-16 48-6 8-2 18 9 18h110c11 0 15-10 9-18-10-12-16-22-16-48 0-30-18-52-48-52z"
        fill={colors['art-orange']}
      />
      <Line d="M116 98c0-14 6-26 18-31" color={colors['art-cream']} width={7} />
      <Line d="M64 82v14M57 89h14M236 126v20M226 136h20" color={colors['art-yellow']} />
      <CheckBadge colors={colors} transform="translate(194 66) scale(1.25)" />
    </>
  );
}

export const SCENES = {
  property: PropertyScene,
  tenants: TenantsScene,
  documents: DocumentsScene,
  inspection: InspectionScene,
  search: SearchScene,
  done: DoneScene,
  notifications: NotificationsScene,
  offline: OfflineScene,
  phoneFailure: PhoneFailureScene,
};
