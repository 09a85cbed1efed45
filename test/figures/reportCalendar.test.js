import { execFileSync } from 'node:child_process';

import { isSyncStale } from '../../app/domain/isSyncStale';
import {
  getPublicationTime,
  getReportCalendar,
  listRetainedYears,
} from '../../app/domain/reportCalendar';
import { NOW } from '../support/reportData';

const getCalendar = (instant) => getReportCalendar(Date.parse(instant));

test.each([
  ['just before Pacific midnight', '2027-01-11T07:59:59Z', '2027-01-09', '2027-01-09'],
  ['at Pacific midnight', '2027-01-11T08:00:00Z', '2027-01-10', '2027-01-09'],
  ['at the publication time', '2027-01-11T16:00:00Z', '2027-01-10', '2027-01-10'],
  [
    'at 08:00 on the first day of daylight saving',
    '2027-03-14T15:00:00Z',
    '2027-03-13',
    '2027-03-13',
  ],
  [
    'at 07:00 on the first day of standard time',
    '2027-11-07T15:00:00Z',
    '2027-11-06',
    '2027-11-05',
  ],
  ['on the day after 29 February', '2028-03-01T20:00:00Z', '2028-02-29', '2028-02-29'],
])(
  '%s, yesterday and the last due date are Pacific dates',
  (_, instant, yesterday, lastDueDate) => {
    expect(getCalendar(instant)).toMatchObject({ yesterday, lastDueDate });
  },
);

test.each([
  ['2027-03-12', '2027-03-13T16:00:00Z'],
  ['2027-03-13', '2027-03-14T15:00:00Z'],
])('the report for %s is due at %s', (date, instant) => {
  expect(getPublicationTime(date)).toBe(Date.parse(instant));
});

test.each([
  ['2027-01-05T20:00:00Z', 2025],
  ['2027-01-06T20:00:00Z', 2026],
])('at %s the newest yearly report is for %d', (instant, year) => {
  expect(listRetainedYears(getCalendar(instant)).at(-1)).toBe(year);
});

test.each([
  ['fresh within 6 hours', 5.9, false],
  ['stale after 6 hours', 6.1, true],
])('a sync is %s', (_, ageHours, isStale) => {
  expect(isSyncStale(NOW, NOW + ageHours * 3_600_000)).toBe(isStale);
});

test('a sync is stale once a new report is due', () => {
  expect(isSyncStale(Date.parse('2027-01-11T15:50:00Z'), Date.parse('2027-01-11T16:10:00Z'))).toBe(
    true,
  );
});

describe('the device time zone', () => {
  // A process reads its time zone at start-up, so each zone needs its own.
  const describeFiguresIn = (timeZone) =>
    execFileSync(process.execPath, [require.resolve('tsx/cli'), 'test/support/printFigures.js'], {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    });
  let expectedOutput;
  beforeAll(() => {
    expectedOutput = describeFiguresIn('UTC');
  });

  test.each([
    'Pacific/Pago_Pago',
    'America/Santiago',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
  ])('changes no figure or label in %s', (timeZone) => {
    expect(describeFiguresIn(timeZone)).toBe(expectedOutput);
  });
});
