import isEqual from 'lodash/isEqual';
import union from 'lodash/union';

import { takeTimeOff } from '@/domain/timeOff/timeOff';
import { addWeeklyRule } from '@/domain/weekly/addWeeklyRule';
import { deleteWeeklyRule } from '@/domain/weekly/deleteWeeklyRule';
import {
  canUpdateFollowing,
  deleteFollowingOccurrences,
  updateFollowingOccurrences,
} from '@/domain/weekly/followingOccurrences';
import { isUnstoredOccurrence } from '@/domain/weekly/occurrences';
import { createWeeklyRule, createWeeklyRuleDraft } from '@/domain/weekly/ruleFactory';
import { getRuleStatus, pauseWeeklyRule, resumeWeeklyRule } from '@/domain/weekly/ruleStatus';
import { updateWeeklyRule } from '@/domain/weekly/updateWeeklyRule';
import {
  addDays,
  getDayDifference,
  getWeekday,
  getWeekStartDate,
  listDates,
} from '@/utils/localDate';
import { getDatePart } from '@/utils/localTime';

import { pickReferences } from './eventActions';

/** The model's own expansion, day by day. It ignores a pause. */
function listModelOccurrences(rule, toDate) {
  const firstWeekDate = getWeekStartDate(rule.startDate, rule.weekStart);
  return listDates(rule.startDate, rule.endDate ?? toDate)
    .filter((date) => rule.weekdays.includes(getWeekday(date)) && !rule.skippedDates.includes(date))
    .filter(
      (date) => Math.floor(getDayDifference(firstWeekDate, date) / 7) % rule.intervalWeeks === 0,
    )
    .map((date) => ({ title: rule.title, start: `${date}T${rule.time}` }));
}

function isExpandedFrom(event, rule) {
  return event.weeklyRuleId === rule.id && isUnstoredOccurrence(event);
}

function pickRule({ planner, random, now }, statuses) {
  return random.pickItem(
    [...planner.weeklyRules.values()].filter((rule) => statuses.includes(getRuleStatus(rule, now))),
  );
}

function pickOccurrence({ planner, nearbyEvents, random }) {
  const isUnstored = random.pickBoolean();
  const event = random.pickItem(
    nearbyEvents.filter(
      (other) => other.weeklyRuleId && isUnstoredOccurrence(other) === isUnstored,
    ),
  );
  return { event, rule: planner.weeklyRules.get(event?.weeklyRuleId) };
}

export const SERIES_ACTIONS = {
  createRule(context) {
    const { planner, events, random, now, toDate, createId } = context;
    const id = createId();
    const startDate = random.pickDate(now);
    const rule = createWeeklyRule({
      ...pickReferences(context),
      id,
      title: id,
      weekdays: union([getWeekday(startDate)], random.pickWeekdays().slice(1)),
      time: random.pickTime(),
      intervalWeeks: random.pickItem([1, 1, 2, 3]),
      weekStart: random.pickItem([1, 7]),
      startDate,
      endDate: random.pickBoolean() ? addDays(startDate, random.pickInteger(0, 40)) : null,
    });
    return {
      changeSet: addWeeklyRule(planner, rule, now),
      expectedEvents: [...events, ...listModelOccurrences(rule, toDate)],
    };
  },

  repeatEventWeekly({ planner, events, nearbyEvents, random, now, toDate, createId }) {
    const event = random.pickItem(nearbyEvents.filter((other) => !other.weeklyRuleId));
    if (!event) return;
    const rule = createWeeklyRule({
      ...createWeeklyRuleDraft(event, now),
      id: createId(),
      weekStart: 1,
    });
    const occupiedStarts = events
      .filter(
        (other) =>
          !other.weeklyRuleId &&
          other.title === event.title &&
          isEqual(other.clientIds, event.clientIds),
      )
      .map((other) => other.start);
    const addedEvents = listModelOccurrences(rule, toDate).filter(
      ({ start }) => !occupiedStarts.includes(start),
    );
    return {
      changeSet: addWeeklyRule(planner, rule, now, event.id),
      expectedEvents: [...events, ...addedEvents],
    };
  },

  editFollowing(context) {
    const { planner, events, random, createId } = context;
    const { event, rule } = pickOccurrence(context);
    if (!event || event.allDay) return;
    const dayCount = random.pickBoolean() ? random.pickInteger(-8, 8) : 0;
    const date =
      dayCount === 0 ? getDatePart(event.start) : addDays(event.occurrenceDate, dayCount);
    if (dayCount !== 0 && date === getDatePart(event.start)) return;
    const title = createId();
    const edit = {
      rule,
      event,
      editedEvent: { ...event, title, start: date + event.start.slice(10) },
    };
    if (!canUpdateFollowing(edit)) return;

    const expectedEvents = events.map((other) => {
      if (other === event) return edit.editedEvent;
      if (!isExpandedFrom(other, rule) || other.occurrenceDate < event.occurrenceDate) return other;
      const isMoved = getWeekday(other.occurrenceDate) === getWeekday(event.occurrenceDate);
      return {
        title,
        start: `${addDays(other.occurrenceDate, isMoved ? dayCount : 0)}T${rule.time}`,
      };
    });
    return { changeSet: updateFollowingOccurrences(planner, edit, createId), expectedEvents };
  },

  deleteFollowing(context) {
    const { event, rule } = pickOccurrence(context);
    if (!event) return;
    const isFollowing = (other) =>
      other.weeklyRuleId === rule.id &&
      other.occurrenceDate >= event.occurrenceDate &&
      other.start >= event.occurrenceDate;
    return {
      changeSet: deleteFollowingOccurrences(context.planner, rule, event),
      expectedEvents: context.events.filter((other) => other !== event && !isFollowing(other)),
    };
  },

  changeRuleTime(context) {
    const { planner, events, random, now, createId } = context;
    const rule = pickRule(context, ['active', 'paused']);
    if (!rule || rule.allDay) return;
    const time = random.pickTime();
    return {
      changeSet: updateWeeklyRule(planner, rule, { ...rule, time }, now, createId),
      expectedEvents: events.map((event) =>
        isExpandedFrom(event, rule) && event.start > now
          ? { ...event, start: `${event.occurrenceDate}T${time}` }
          : event,
      ),
    };
  },

  addRuleWeekday(context) {
    const { planner, events, random, now, toDate, createId } = context;
    const rule = pickRule(context, ['active']);
    const weekday = random.pickInteger(1, 7);
    if (!rule || rule.weekdays.includes(weekday)) return;
    const addedEvents = listModelOccurrences({ ...rule, weekdays: [weekday] }, toDate);
    return {
      changeSet: updateWeeklyRule(
        planner,
        rule,
        { ...rule, weekdays: [...rule.weekdays, weekday] },
        now,
        createId,
      ),
      expectedEvents: [...events, ...addedEvents.filter(({ start }) => start > now)],
    };
  },

  pauseRule(context) {
    const { events, now } = context;
    const rule = pickRule(context, ['active']);
    if (!rule) return;
    return {
      changeSet: { weeklyRules: { put: [pauseWeeklyRule(rule, now)] } },
      expectedEvents: events.filter((event) => !isExpandedFrom(event, rule) || event.start <= now),
    };
  },

  resumeRule(context) {
    const { events, now, toDate } = context;
    const rule = pickRule(context, ['paused']);
    if (!rule) return;
    return {
      changeSet: { weeklyRules: { put: [resumeWeeklyRule(rule, now)] } },
      expectedEvents: [
        ...events,
        ...listModelOccurrences(rule, toDate).filter(({ start }) => start > now),
      ],
    };
  },

  deleteRule(context) {
    const { planner, events, random, now, createId } = context;
    const rule = pickRule(context, ['active', 'paused', 'ended']);
    if (!rule) return;
    const scope = random.pickItem(['upcoming', 'all']);
    return {
      changeSet: deleteWeeklyRule(planner, rule.id, scope, now, createId),
      expectedEvents: events.filter(
        (event) => event.weeklyRuleId !== rule.id || (scope === 'upcoming' && event.start <= now),
      ),
    };
  },

  takeTimeOff(context) {
    const { planner, events, random, now, createId } = context;
    const fromDate = random.pickDate(now);
    const toDate = addDays(fromDate, random.pickInteger(0, 6));
    const timeOffEvent = { title: 'Time off', start: `${fromDate}T00:00` };
    if (events.some(({ start }) => start === timeOffEvent.start)) return;
    const excludedRuleId = pickRule(context, ['active'])?.id;
    const isSkipped = (event) =>
      isUnstoredOccurrence(event) &&
      event.weeklyRuleId !== excludedRuleId &&
      event.occurrenceDate >= fromDate &&
      event.occurrenceDate <= toDate;
    return {
      changeSet: takeTimeOff(planner, { fromDate, toDate }, [excludedRuleId], createId()),
      expectedEvents: [...events.filter((event) => !isSkipped(event)), timeOffEvent],
    };
  },
};
