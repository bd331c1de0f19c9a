import { formatDateTime, formatRelativeTime } from './format-date';

jest.useFakeTimers({ now: new Date(2026, 0, 20, 12) });

it.each([
  ['2026-01-20T12:05:00', 'Just now'],
  ['2026-01-20T11:01:00', '59m ago'],
  ['2026-01-20T11:00:00', '1h ago'],
  ['2026-01-14T12:00:00', '6d ago'],
  ['2026-01-13T12:00:00', 'Jan 13'],
  ['2025-12-31', 'Dec 31, 2025'],
])('formats %s relative to now as %j', (isoText, expectedText) => {
  expect(formatRelativeTime(isoText)).toBe(expectedText);
});

it('formats a date with its time', () => {
  expect(formatDateTime('2026-01-06T15:05:00')).toBe('Jan 6, 3:05\u00a0PM');
});
