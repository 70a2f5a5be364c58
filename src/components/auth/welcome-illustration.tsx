import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { colors } from '@/src/lib/palette';
import { fonts } from '@/src/theme';

const CREAM = colors.primaryContainer;

/** Draws the bell of assets/mark.svg between an offer tag and a notification. */
export function WelcomeIllustration(): ReactNode {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="112 200 800 620">
      <Circle cx={512} cy={520} r={296} fill={CREAM} opacity={0.08} />
      <Circle cx={512} cy={520} r={236} fill={CREAM} opacity={0.1} />
      <G fill={CREAM}>
        <Path d="M322 606a190 190 0 0 1 380 0zM498 380h28v50h-28zM292 626h440a16 16 0 0 1 10 28l-26 22a60 60 0 0 1-38 14H346a60 60 0 0 1-38-14l-26-22a16 16 0 0 1 10-28z" />
        <Rect x={470} y={358} width={84} height={32} rx={16} />
      </G>
      <G fill="none" strokeWidth={22} strokeLinecap="round">
        <Path d="M392 556a126 126 0 0 1 78-90" stroke={colors.primary} />
        <Path d="M636 372l24-34M692 420l36-22M388 372l-24-34M332 420l-36-22" stroke={CREAM} />
      </G>
      <G transform="rotate(-10 225 280)">
        <Rect x={135} y={225} width={180} height={110} rx={28} fill={colors.surface} />
        <Text
          x={225}
          y={302}
          textAnchor="middle"
          fontFamily={fonts.bold}
          fontSize={64}
          fill={colors.primary}
        >
          20%
        </Text>
      </G>
      <G transform="rotate(6 740 745)">
        <Rect x={590} y={700} width={300} height={92} rx={26} fill={colors.surface} />
        <Circle cx={638} cy={746} r={26} fill={colors.primary} />
        <Path d="M690 730h100" stroke={colors.onSurface} strokeWidth={14} strokeLinecap="round" />
        <Path d="M690 762h164" stroke={colors.track} strokeWidth={14} strokeLinecap="round" />
      </G>
    </Svg>
  );
}
