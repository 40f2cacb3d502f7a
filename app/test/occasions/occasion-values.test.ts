import { buildOccasionInput, toOccasionValues } from '@/features/occasions/staff/occasion-values';

test('saving an unchanged form keeps the second of two repeated local times', () => {
  const times = {
    starts_at: '2025-11-02T06:30:00.000Z',
    ends_at: '2025-11-02T08:00:00.000Z',
    time_zone: 'America/New_York',
  };

  expect(buildOccasionInput(toOccasionValues(times))).toMatchObject(times);
});

test('saving an unchanged form keeps the seconds of a start', () => {
  const times = {
    starts_at: '2040-06-01T18:00:41.500Z',
    ends_at: '2040-06-03T08:00:00.000Z',
    time_zone: 'UTC',
  };

  expect(buildOccasionInput(toOccasionValues(times))).toMatchObject(times);
});

test('another time zone keeps the local times and moves the instants', () => {
  const values = toOccasionValues({
    starts_at: '2040-06-01T18:00:00.000Z',
    ends_at: '2040-06-01T20:00:00.000Z',
    time_zone: 'UTC',
  });

  expect(buildOccasionInput({ ...values, time_zone: 'Asia/Tokyo' })).toMatchObject({
    starts_at: '2040-06-01T09:00:00.000Z',
    ends_at: '2040-06-01T11:00:00.000Z',
  });
});
