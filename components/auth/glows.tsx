import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '@/constants/theme';

const GLOWS = [
  { id: 'violet', color: colors.violet, cx: '10%', cy: '14%', opacity: 0.42 },
  { id: 'amber', color: colors.accent, cx: '96%', cy: '56%', opacity: 0.2 },
];

export function Glows(): ReactNode {
  return (
    <Svg aria-hidden width="100%" height="100%" style={styles.behind}>
      <Defs>
        {GLOWS.map(({ id, color, opacity }) => (
          <RadialGradient key={id} id={id}>
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      {GLOWS.map(({ id, cx, cy }) => (
        <Circle key={id} cx={cx} cy={cy} r={260} fill={`url(#${id})`} />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({ behind: { position: 'absolute', pointerEvents: 'none' } });
