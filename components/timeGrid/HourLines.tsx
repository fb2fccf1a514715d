import range from 'lodash/range';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { useCalendarContext } from '@/components/calendar/CalendarContext';
import { TEXT_STYLES } from '@/constants/typography';
import type { ClockFormat } from '@/types/date.types';
import { formatTime } from '@/utils/dateFormat';
import { fromMinuteOfDay } from '@/utils/localTime';

import { GUTTER_WIDTH, HOUR_HEIGHT } from './gridGeometry';

const LABELLED_HOURS = range(1, 25);
const ODD_HOURS = range(1, 24, 2);

const styles = StyleSheet.create({
  labels: {
    ...TEXT_STYLES.caption,
    position: 'absolute',
    top: HOUR_HEIGHT / 2,
    width: GUTTER_WIDTH - 5,
    // Just under the hour height, so that a floating-point error cannot round it up by a pixel.
    lineHeight: HOUR_HEIGHT - 0.001,
    textAlign: 'right',
  },
  lines: {
    position: 'absolute',
    left: GUTTER_WIDTH,
    right: 0,
    height: HOUR_HEIGHT,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});

function formatHour(hour: number, clock: ClockFormat): string {
  const time = formatTime(fromMinuteOfDay((hour % 24) * 60), clock);
  return clock === '12' ? time.replace(':00', '') : time;
}

/** The grid behind all pages. One text holds every label, and each view draws two lines. */
export function HourLines(): ReactElement {
  const { clock, colors } = useCalendarContext();
  return (
    <>
      <Text
        aria-hidden
        allowFontScaling={false}
        style={[styles.labels, { color: colors.foregroundMuted }]}
      >
        {LABELLED_HOURS.map((hour) => formatHour(hour, clock)).join('\n')}
      </Text>
      {ODD_HOURS.map((hour) => (
        <View
          key={hour}
          style={[styles.lines, { top: hour * HOUR_HEIGHT, borderColor: colors.border }]}
        />
      ))}
    </>
  );
}
