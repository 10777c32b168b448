import type { MonthSales } from '@crm/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Path, Text } from 'react-native-svg';
import { colors, fontFamily, tones, typeScale } from '@/theme';
import { monthName } from '../figureText';
import { useMoney } from '../hooks/useMoney';

const PLOT_HEIGHT = 120;
const TEXT_ROOM = 20;
const WIDEST_BAR = 24;
const CORNER = 5;
/** A narrower slot holds a month's initial only. */
const SHORT_NAME_WIDTH = 32;

const lettering = {
  fill: colors.muted,
  fontFamily: fontFamily('medium'),
  fontSize: typeScale.caption.fontSize,
};

/** A bar from `base`, rounded at its far end. A credit has a negative `height` and hangs down. */
function barPath(left: number, width: number, base: number, height: number): string {
  const corner = Math.min(CORNER, width / 2, Math.abs(height));
  const end = base - height;
  const shoulder = end + Math.sign(height) * corner;
  const right = left + width;
  return `M${left} ${base}V${shoulder}Q${left} ${end} ${left + corner} ${end}H${right - corner}Q${right} ${end} ${right} ${shoulder}V${base}Z`;
}

type Props = { months: readonly MonthSales[] };

export function MonthBars({ months }: Props): ReactElement {
  const money = useMoney();
  const [width, setWidth] = useState(0);
  const highest = Math.max(0, ...months.map(({ sales }) => sales));
  const lowest = Math.min(0, ...months.map(({ sales }) => sales));
  const scale = PLOT_HEIGHT / (highest - lowest || 1);
  const base = TEXT_ROOM + (lowest < 0 ? highest * scale : PLOT_HEIGHT);
  const slot = width / months.length;
  const barWidth = Math.min(WIDEST_BAR, slot * 0.65);
  const height = PLOT_HEIGHT + 2 * TEXT_ROOM;
  const spoken = months.map(({ month, sales }) => `${monthName(month)} ${money(sales)}`);

  return (
    <View
      accessible
      role="img"
      aria-label={`Sales by month: ${spoken.join('; ')}`}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={height}>
        {highest > 0 && (
          <G>
            <Text {...lettering} x={0} y={TEXT_ROOM - 6}>
              {money(highest)}
            </Text>
            <Line x2={width} y1={TEXT_ROOM} y2={TEXT_ROOM} stroke={colors.line} />
          </G>
        )}
        <Line x2={width} y1={base} y2={base} stroke={colors.outline} />
        {months.map(({ month, sales }, index) => {
          const middle = slot * (index + 0.5);
          return (
            <G key={month}>
              <Path
                d={barPath(middle - barWidth / 2, barWidth, base, sales * scale)}
                fill={sales < 0 ? tones.red.solid : colors.brand}
              />
              <Text {...lettering} x={middle} y={height - 4} textAnchor="middle">
                {monthName(month, 'MMM').slice(0, slot < SHORT_NAME_WIDTH ? 1 : 3)}
              </Text>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
