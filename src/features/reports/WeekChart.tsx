import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import { formatHoursAndMinutes, formatLongDuration } from '../../domain/format/duration-format';
import type { Formatter } from '../../domain/format/formatter';
import type { ReportDay, WeeklyReport } from '../../domain/reports/weekly-report';
import { DAYS_PER_WEEK } from '../../domain/time/duration';
import { useFormatter } from '../../state/use-formatter';
import { Bar } from '../../ui/charts/Bar';
import { createLinearScale } from '../../ui/charts/chart-scale';
import { ChartFrame } from '../../ui/charts/ChartFrame';
import { ChartLabel } from '../../ui/charts/ChartLabel';
import { GridLine } from '../../ui/charts/GridLine';
import { estimateLabelWidth } from '../../ui/charts/label-layout';
import { colors } from '../../ui/theme';

const BAR_WIDTH = 11;
const BAR_PITCH = 19;
const PLOT_WIDTH = DAYS_PER_WEEK * BAR_PITCH;
const PLOT_TOP = 9;
const PLOT_BOTTOM = 72;
const WEEKDAY_LABEL_Y = 87;
const CHART_HEIGHT = 96;

/** Each night's sleep as a bar, against the goal. */
export function WeekChart({ report }: { report: WeeklyReport }): ReactNode {
  const formatter = useFormatter();
  const { days, goalMin, highlightDate } = report;
  const longestMin = Math.max(goalMin, ...days.map(({ asleepMin }) => asleepMin ?? 0));
  const getY = createLinearScale([0, longestMin], [PLOT_BOTTOM, PLOT_TOP]);
  const goalText = formatHoursAndMinutes(goalMin).replace(':00', 'h');
  const width = PLOT_WIDTH + estimateLabelWidth(goalText);
  const getBarColor = ({ wakeDate, asleepMin }: ReportDay): string => {
    if (asleepMin === null) return colors.track;
    return wakeDate === highlightDate ? colors.primary : colors.chartBar;
  };

  return (
    <ChartFrame label={describeChart(report, formatter)} width={width} height={CHART_HEIGHT}>
      <Svg width={width} height={CHART_HEIGHT}>
        <GridLine isBaseline left={0} right={PLOT_WIDTH} y={getY(goalMin)} />
        {days.map((day, index) => {
          const height = Math.max(BAR_WIDTH, PLOT_BOTTOM - getY(day.asleepMin ?? 0));
          return (
            <Bar
              key={day.wakeDate}
              x={(index + 0.5) * BAR_PITCH - BAR_WIDTH / 2}
              y={PLOT_BOTTOM - height}
              width={BAR_WIDTH}
              height={height}
              radius={BAR_WIDTH / 2}
              fill={getBarColor(day)}
            />
          );
        })}
      </Svg>
      <ChartLabel text={goalText} x={width} y={getY(goalMin)} align="right" />
      {days.map(({ wakeDate }, index) => (
        <ChartLabel
          key={wakeDate}
          text={formatter.formatDate(wakeDate, 'narrowWeekday')}
          x={(index + 0.5) * BAR_PITCH}
          y={WEEKDAY_LABEL_Y}
          align="center"
          color={wakeDate === highlightDate ? colors.primary : undefined}
        />
      ))}
    </ChartFrame>
  );
}

function describeChart({ days, goalMin }: WeeklyReport, formatter: Formatter): string {
  const dayTexts = days.map(({ wakeDate, asleepMin }) => {
    const duration = asleepMin === null ? 'not recorded' : formatLongDuration(asleepMin);
    return `${formatter.formatDate(wakeDate, 'weekday')} ${duration}`;
  });
  return `Time asleep against your goal of ${formatLongDuration(goalMin)}: ${dayTexts.join(', ')}.`;
}
