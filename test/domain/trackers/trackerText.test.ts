import { createTrackerFixture } from '@/dev/data/recordFixtures';
import { formatHistorySummary, formatTrackerDueDate } from '@/domain/trackers/trackerText';

describe('formatTrackerDueDate', () => {
  const tracker = { lastDoneDate: '2027-12-20', intervalDays: 20 };

  it('omits the current year', () => {
    expect(formatTrackerDueDate(tracker, '2028-01-01')).toBe('9 Jan');
  });

  it('includes any other year', () => {
    expect(formatTrackerDueDate(tracker, '2027-12-31')).toBe('9 Jan 2028');
  });
});

describe('formatHistorySummary', () => {
  it.each([
    [[], 'Not done yet'],
    [['2027-03-01'], 'Done once'],
    [['2027-03-01', '2027-03-02'], 'Done 2 times · every day on average'],
    [['2027-03-01', '2027-03-05', '2027-03-13'], 'Done 3 times · every 6 days on average'],
  ])('summarizes %j as "%s"', (history, expectedText) => {
    expect(formatHistorySummary(createTrackerFixture({ history }))).toBe(expectedText);
  });
});
