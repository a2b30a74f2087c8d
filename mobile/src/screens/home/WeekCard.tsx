import { wholeMinutes, type DayActivity, type LocalDate } from '@ayah-grove/core/progress';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { G, Rect, Text as SvgText } from 'react-native-svg';
import { Card, Row, Text } from '../../components';
import { formatNumber, formatWeekday } from '../../i18n';
import { useTheme } from '../../theme';

/** Room above and below the bars for their labels, as a share of the tallest bar. */
const LABEL_ROOM = 0.1;
const BAR_WIDTH_SHARE = 0.5;

interface Props {
  days: DayActivity[];
  today: LocalDate;
  goal: number;
}

export function WeekCard({ days, today, goal }: Props): ReactNode {
  const { t } = useTranslation();
  const { colours, size, space, type } = useTheme();
  const [width, setWidth] = useState(0);
  const data = days.map(day => ({
    date: day.date,
    minutes: wholeMinutes(day.seconds),
    met: day.metAt !== null,
  }));
  const tallest = Math.max(goal, ...data.map(day => day.minutes));
  const total = data.reduce((sum, day) => sum + day.minutes, 0);
  const daysMet = data.filter(day => day.met).length;
  const spoken = data.map(({ date, minutes, met }) =>
    t(met ? 'home.week.dayMet' : 'home.week.day', {
      day: formatWeekday(date, 'long'),
      count: minutes,
    }),
  );

  function drawBar({ bar }: BarChartRenderBarProps): ReactNode {
    const day = data[bar.dataIndex];
    if (!day) return null;
    // The chart keeps room at its left for an axis that is not shown, so the columns are set here.
    const column = width / data.length;
    const middle = (bar.dataIndex + 0.5) * column;
    const height = Math.max(bar.height, size.barThin);
    const { fontFamily, fontSize } = day.date === today ? type.tag : type.note;
    const fill = day.date === today ? colours.ink : colours.inkSoft;
    const label = {
      x: middle,
      textAnchor: 'middle',
      fontFamily,
      fontSize,
      fill,
    } as const;
    const studied = day.minutes > 0 ? colours.action : colours.well;
    return (
      <G key={bar.key}>
        <Rect
          x={middle - (column * BAR_WIDTH_SHARE) / 2}
          y={bar.baselineY - height}
          width={column * BAR_WIDTH_SHARE}
          height={height}
          rx={Math.min(size.barThin, height / 2)}
          fill={day.met ? colours.reward : studied}
        />
        {day.minutes > 0 && (
          <SvgText {...label} y={bar.baselineY - height - space.xs}>
            {formatNumber(day.minutes)}
          </SvgText>
        )}
        <SvgText {...label} y={bar.baselineY + space.gutter}>
          {formatWeekday(day.date, 'short')}
        </SvgText>
      </G>
    );
  }

  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="button" heading={2}>
          {t('home.week.title')}
        </Text>
        <Text variant="note" tone="inkSoft">
          {t('common.minutes', { count: total })}
        </Text>
      </Row>
      <View
        style={{ height: size.ring }}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <BarChart
            data={data}
            xKey="date"
            yKey="minutes"
            width={width}
            height={size.ring}
            yDomain={[-LABEL_ROOM * tallest, (1 + LABEL_ROOM) * tallest]}
            showXAxisLabels={false}
            showYAxisLabels={false}
            showHorizontalGridLines={false}
            theme={{ background: colours.panel, plotBackground: colours.panel }}
            renderBar={drawBar}
            accessibilityLabel={spoken.join('. ')}
          />
        )}
      </View>
      {daysMet > 0 && (
        <Text variant="tag" tone="rewardInk" centred>
          {t('home.week.met', { count: daysMet })}
        </Text>
      )}
    </Card>
  );
}
