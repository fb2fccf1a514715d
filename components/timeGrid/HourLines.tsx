import range from 'lodash/range';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { useCalendarContext } from '@/components/calendar/CalendarContext';
import { TEXT_STYLES } from '@/constants/typography';
import type { ClockFormat } from '@/types/date.types';
import { formatTime } from '@/utils/dateFormat';
import { fromMinuteOfDay } from '@/utils/localTime';

import { GUTTER_WIDTH, HOUR_HEIGHT } from './gridGeometry';

const HOURS = range(1, 25);

const styles = StyleSheet.create({
  label: {
    ...TEXT_STYLES.caption,
    position: 'absolute',
    width: GUTTER_WIDTH - 5,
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

/** The hour labels and lines behind all pages. One view draws two lines. */
export function HourLines(): ReactElement {
  const { clock, colors } = useCalendarContext();
  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      {HOURS.map((hour) => (
        <Fragment key={hour}>
          <Text
            allowFontScaling={false}
            style={[
              styles.label,
              {
                top: hour * HOUR_HEIGHT - TEXT_STYLES.caption.lineHeight / 2,
                color: colors.foregroundMuted,
              },
            ]}
          >
            {formatHour(hour, clock)}
          </Text>
          {hour % 2 === 1 && (
            <View style={[styles.lines, { top: hour * HOUR_HEIGHT, borderColor: colors.border }]} />
          )}
        </Fragment>
      ))}
    </View>
  );
}
