import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';

import type { FollowerTrend } from '@/src/lib/restaurant/follower-trend';

const HEIGHT = 44;
const DOT_RADIUS = 4;

/** Fills the available width. `x` and `y` of each point run from 0 to 1. */
export function Sparkline({
  points,
  color,
}: {
  points: FollowerTrend['points'];
  color: string;
}): ReactNode {
  const [width, setWidth] = useState(0);
  const coordinates = points.map(({ x, y }) => [
    x * (width - DOT_RADIUS),
    DOT_RADIUS + (1 - y) * (HEIGHT - 2 * DOT_RADIUS),
  ]);
  const [lastX, lastY] = coordinates.at(-1) ?? [];

  return (
    <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width="100%" height={HEIGHT}>
        <Polygon
          points={[...coordinates, [lastX, HEIGHT], [0, HEIGHT]].join(' ')}
          fill={color}
          fillOpacity={0.16}
        />
        <Polyline
          points={coordinates.join(' ')}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={lastX} cy={lastY} r={DOT_RADIUS} fill={color} />
      </Svg>
    </View>
  );
}
