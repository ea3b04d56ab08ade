import { LIKELY_FROM_PERCENT, minutesBetween, type OddsCurve, TIGHT_FROM_PERCENT } from '@dockward/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import { useTheme } from '../../theme/theme';
import { Text } from '../../ui/Text';

export const AXIS_WIDTH = 38;
const HEIGHT = 112;
const INSET = 8;

export interface PlotMarker {
  at: Date;
  percent: number;
  filled: boolean;
}

/** A line chart of `curve` with a dot for each of `markers`. Hidden from screen readers. */
export function OddsPlot({ curve, markers }: { curve: OddsCurve; markers: PlotMarker[] }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const lastMinute = curve.percents.length - 1;
  const scaleX = (minute: number) => AXIS_WIDTH + INSET + (minute / lastMinute) * (width - AXIS_WIDTH - 2 * INSET);
  const scaleY = (percent: number) => INSET + (1 - percent / 100) * (HEIGHT - 2 * INSET);
  const linePath = `M${curve.percents.map((percent, minute) => `${scaleX(minute).toFixed(1)} ${scaleY(percent).toFixed(1)}`).join('L')}`;
  const gridPercents = [0, TIGHT_FROM_PERCENT, LIKELY_FROM_PERCENT, 100];

  return (
    <View aria-hidden style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {gridPercents.map((percent) => (
        <Text
          key={percent}
          color="muted"
          allowFontScaling={false}
          style={[styles.axisLabel, { top: scaleY(percent) - INSET, fontSize: 12, lineHeight: 2 * INSET }]}
        >
          {`${percent}%`}
        </Text>
      ))}
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Path d={`${linePath}V${scaleY(0)}H${scaleX(0)}Z`} fill={colors.accentSoft} />
          {gridPercents.map((percent) => (
            <Line
              key={percent}
              x1={scaleX(0)}
              x2={scaleX(lastMinute)}
              y1={scaleY(percent)}
              y2={scaleY(percent)}
              stroke={colors.border}
            />
          ))}
          <Path d={linePath} fill="none" stroke={colors.accent} strokeWidth={2.5} strokeLinejoin="round" />
          {markers.map(({ at, percent, filled }) => {
            const x = scaleX(minutesBetween(curve.start, at));
            return (
              <G key={at.getTime()}>
                <Line x1={x} x2={x} y1={scaleY(100)} y2={scaleY(0)} stroke={colors.outline} strokeDasharray="3 3" />
                <Circle
                  cx={x}
                  cy={scaleY(percent)}
                  r={5.5}
                  fill={filled ? colors.text : colors.surface}
                  stroke={colors.text}
                  strokeWidth={2}
                />
              </G>
            );
          })}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  axisLabel: { position: 'absolute', width: AXIS_WIDTH - 2, textAlign: 'right' },
});
