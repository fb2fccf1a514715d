import { createCalendarText, createEventLines } from '@/test/support/icsFixtures';
import { listErrorCodes, parseEvent, parseText } from '@/test/support/parseIcsText';

const TIME_LINES = ['DTSTART:20270302T100000', 'DTEND:20270302T110000'];

function createAlarmLines(...lines) {
  return ['BEGIN:VALARM', ...lines, 'DESCRIPTION:Alarm text', 'END:VALARM'];
}

describe('text', () => {
  it('names an event without a summary', () => {
    expect(parseEvent(TIME_LINES).events[0].title).toBe('Untitled event');
  });

  it('shortens a title without splitting an emoji', () => {
    expect(parseEvent(TIME_LINES, `SUMMARY:${'a'.repeat(79)}🎓`)).toMatchObject({
      events: [{ title: 'a'.repeat(79) }],
      importErrors: [{ code: 'truncatedTitle' }],
    });
  });

  it('shortens a description', () => {
    expect(parseEvent(TIME_LINES, `DESCRIPTION:${'a'.repeat(2001)}`)).toMatchObject({
      events: [{ comment: 'a'.repeat(2000) }],
      importErrors: [{ code: 'truncatedComment' }],
    });
  });

  it.each([
    ['\\n', null],
    ['Bring the <b>book</b><br>Q&amp\\;A&nbsp\\;follows', 'Bring the book\nQ&A follows'],
    ['<p>Plan</p><ul><li><p>Warm up</p></li><li>Run</li></ul>', 'Plan\n• Warm up\n• Run'],
    ['<a href="https://example.com/a">Notes</a>', 'Notes (https://example.com/a)'],
    ['<a href="https://example.com">https://example.com</a>', 'https://example.com'],
    ['<style>p {}</style><p>Hello</p>', 'Hello'],
    ['Ask Maya <maya@example.com> if a < b &amp c', 'Ask Maya <maya@example.com> if a < b &amp c'],
  ])('converts the description %s', (description, expectedComment) => {
    expect(parseEvent(TIME_LINES, `DESCRIPTION:${description}`).events[0].comment).toBe(
      expectedComment,
    );
  });

  it('reports letters that were lost in decoding', () => {
    expect(listErrorCodes(parseEvent(TIME_LINES, 'SUMMARY:Caf\ufffd'))).toEqual([
      'invalidEncoding',
    ]);
  });

  it.each([
    ['TENTATIVE', 'scheduled'],
    ['CANCELLED', 'cancelled'],
  ])('maps the status %s to %s', (status, expectedStatus) => {
    expect(parseEvent(TIME_LINES, `STATUS:${status}`).events[0].status).toBe(expectedStatus);
  });
});

describe('locations', () => {
  it.each([
    [['LOCATION:Room B204'], { name: 'Room B204', address: 'Room B204', lat: null }],
    [
      ['LOCATION:City Gym', 'GEO:52.52;-13.405'],
      { name: 'City Gym', address: null, lat: 52.52, lng: -13.405 },
    ],
    [['GEO:52.52;13.405'], { name: '52.52, 13.405', lat: 52.52, lng: 13.405 }],
    [
      [
        'LOCATION:City Gym\\n1 Main St\\, Berlin',
        'X-APPLE-STRUCTURED-LOCATION;VALUE=URI;X-TITLE=City Gym:geo:52.52,13.405',
      ],
      { name: 'City Gym', address: '1 Main St, Berlin', lat: 52.52 },
    ],
    [[`LOCATION:${'a'.repeat(70)}`], { name: 'a'.repeat(60), address: 'a'.repeat(70) }],
  ])('attaches %j', (lines, expectedLocation) => {
    const { events, locations } = parseEvent(TIME_LINES, lines);

    expect(locations).toMatchObject([{ ...expectedLocation, id: events[0].locationId }]);
  });

  it.each(['GEO:91;0', 'GEO:north;east', 'GEO:52,52;13,405'])(
    'leaves out and reports %s',
    (line) => {
      expect(parseEvent(TIME_LINES, 'LOCATION:Hall', line)).toMatchObject({
        locations: [{ lat: null }],
        importErrors: [{ code: 'invalidCoordinates' }],
      });
    },
  );

  it('creates one location, with the known coordinates, for events at the same place', () => {
    const text = createCalendarText(
      createEventLines('UID:a', TIME_LINES, 'LOCATION:hall'),
      createEventLines('UID:b', TIME_LINES, 'LOCATION:Hall', 'GEO:1;2'),
    );
    const { events, locations } = parseText(text);

    expect(locations).toMatchObject([{ lat: 1, lng: 2 }]);
    expect(events).toMatchObject([
      { locationId: locations[0].id },
      { locationId: locations[0].id },
    ]);
  });

  it('moves a meeting link to the comment', () => {
    expect(
      parseEvent(TIME_LINES, 'LOCATION:https://example.com/j/1', 'DESCRIPTION:Agenda'),
    ).toMatchObject({ events: [{ comment: 'https://example.com/j/1\nAgenda' }], locations: [] });
  });
});

describe('alarms', () => {
  it.each([
    ['TRIGGER:-P0DT0H30M0S', 30],
    ['TRIGGER:PT0S', 0],
    ['TRIGGER:-P1W', 10_080],
    ['TRIGGER;RELATED=END:-PT75M', 15],
    ['TRIGGER;VALUE=DATE-TIME:20270302T080000Z', 60],
  ])('converts %s to a lead of %i minutes', (line, expectedLeadMin) => {
    expect(parseEvent(TIME_LINES, createAlarmLines(line)).events).toMatchObject([
      { reminderLeadMin: expectedLeadMin, comment: null },
    ]);
  });

  it.each([
    ['TRIGGER:PT9H', 0],
    ['TRIGGER:-PT7H', 1440],
    ['TRIGGER:-P1DT15H', 2880],
  ])('keeps the day of %s for an all-day event', (line, expectedLeadMin) => {
    expect(
      parseEvent('DTSTART;VALUE=DATE:20270302', createAlarmLines(line)).events[0].reminderLeadMin,
    ).toBe(expectedLeadMin);
  });

  it('keeps the alarm nearest to the start', () => {
    expect(
      parseEvent(TIME_LINES, createAlarmLines('TRIGGER:-P1D'), createAlarmLines('TRIGGER:-PT10M'))
        .events[0].reminderLeadMin,
    ).toBe(10);
  });

  it("ignores Apple's placeholder for no alert", () => {
    expect(
      parseEvent(
        TIME_LINES,
        createAlarmLines('ACTION:NONE', 'TRIGGER;VALUE=DATE-TIME:19760401T005545Z'),
      ),
    ).toMatchObject({ events: [{ reminderLeadMin: null }], importErrors: [] });
  });

  it.each(['TRIGGER:PT5M', 'TRIGGER:-P5W', 'TRIGGER:early'])(
    'leaves out and reports %s',
    (line) => {
      expect(parseEvent(TIME_LINES, createAlarmLines(line))).toMatchObject({
        events: [{ reminderLeadMin: null }],
        importErrors: [{ code: 'unsupportedAlarm' }],
      });
    },
  );
});
