/** Each argument is a line or a list of lines. */
export function createCalendarText(...lines) {
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...lines.flat(), 'END:VCALENDAR', ''].join('\r\n');
}

export function createEventLines(...lines) {
  return ['BEGIN:VEVENT', ...lines.flat(), 'END:VEVENT'];
}

/** Returns a VTIMEZONE with the rules of US Pacific time, in the form that Exchange writes. */
export function createPacificZoneLines(name) {
  return [
    'BEGIN:VTIMEZONE',
    `TZID:${name}`,
    'BEGIN:STANDARD',
    'DTSTART:16010101T020000',
    'TZOFFSETFROM:-0700',
    'TZOFFSETTO:-0800',
    'RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11',
    'END:STANDARD',
    'BEGIN:DAYLIGHT',
    'DTSTART:16010101T020000',
    'TZOFFSETFROM:-0800',
    'TZOFFSETTO:-0700',
    'RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3',
    'END:DAYLIGHT',
    'END:VTIMEZONE',
  ];
}

/** Returns four events a day, back from 31 March 2027. One in 50 is a weekly series of 20. */
export function generateCalendarText(eventCount) {
  const events = Array.from({ length: eventCount }, (_, index) => {
    const date = new Date(Date.UTC(2027, 2, 31 - Math.floor(index / 4)))
      .toISOString()
      .slice(0, 10)
      .replaceAll('-', '');
    const hour = 10 + (index % 4) * 2;
    return createEventLines(
      `UID:event-${index}@example.com`,
      `DTSTART;TZID=Europe/London:${date}T${hour}0000`,
      `DTEND;TZID=Europe/London:${date}T${hour + 1}0000`,
      index % 50 === 0 ? 'RRULE:FREQ=WEEKLY;COUNT=20' : [],
      `SUMMARY:Lesson ${index}`,
      `LOCATION:Room ${index % 20}`,
      'DESCRIPTION:Bring the <b>workbook</b><br>and a pencil',
      ['BEGIN:VALARM', 'ACTION:DISPLAY', 'TRIGGER:-PT15M', 'END:VALARM'],
    );
  });
  return createCalendarText(events.flat());
}
