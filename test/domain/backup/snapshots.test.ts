import { listObsoleteSnapshots, parseSnapshotFileNames } from '@/domain/backup/snapshots';

function createSnapshots(kind, ...dateTimes) {
  return dateTimes.map((dateTime) => ({
    kind,
    createdAt: new Date(dateTime),
    eventCount: 1,
    otherRecordCount: 0,
  }));
}

describe('parseSnapshotFileNames', () => {
  it('returns the newest snapshot first', () => {
    expect(parseSnapshotFileNames(['daily-900-12-3.json', 'beforeImport-1000-0-7.json'])).toEqual([
      { kind: 'beforeImport', createdAt: new Date(1000), eventCount: 0, otherRecordCount: 7 },
      { kind: 'daily', createdAt: new Date(900), eventCount: 12, otherRecordCount: 3 },
    ]);
  });

  it('ignores the file of an interrupted write', () => {
    expect(parseSnapshotFileNames(['partial.tmp'])).toEqual([]);
  });
});

describe('listObsoleteSnapshots', () => {
  it('keeps one daily snapshot per local day', () => {
    const snapshots = createSnapshots(
      'daily',
      '2027-03-10T23:59',
      '2027-03-10T00:01',
      '2027-03-09T23:59',
    );

    expect(listObsoleteSnapshots(snapshots, snapshots[0])).toEqual([snapshots[1]]);
  });

  it('keeps the last three days with a snapshot, however far apart', () => {
    const snapshots = createSnapshots(
      'daily',
      '2027-03-10T09:00',
      '2027-02-01T09:00',
      '2026-05-01T09:00',
      '2026-04-30T09:00',
    );

    expect(listObsoleteSnapshots(snapshots, snapshots[0])).toEqual([snapshots[3]]);
  });

  it('does not rotate an import snapshot out for a daily one', () => {
    const snapshots = [
      ...createSnapshots('daily', '2027-03-10T09:00', '2027-03-09T09:00', '2027-03-08T09:00'),
      ...createSnapshots('beforeImport', '2027-01-01T09:00'),
    ];

    expect(listObsoleteSnapshots(snapshots, snapshots[0])).toEqual([]);
  });

  it('keeps the snapshots of the last three imports of one day', () => {
    const snapshots = createSnapshots(
      'beforeImport',
      '2027-03-10T09:03',
      '2027-03-10T09:02',
      '2027-03-10T09:01',
      '2027-03-10T09:00',
    );

    expect(listObsoleteSnapshots(snapshots, snapshots[0])).toEqual([snapshots[3]]);
  });

  it('keeps the new snapshot when the others are dated in the future', () => {
    const snapshots = createSnapshots(
      'daily',
      '2030-01-03T09:00',
      '2030-01-02T09:00',
      '2030-01-01T09:00',
      '2027-03-10T09:00',
    );

    expect(listObsoleteSnapshots(snapshots, snapshots[3])).toEqual([snapshots[2]]);
  });
});
