import { at } from '../../../__tests__/support/tinyNetwork';
import { alertsForRoutes, lastChecked, withFreshAlerts } from './cachedAlerts';

const EMPTY = { regionId: 'tiny', checkedAt: {}, alerts: [] };

const alertFrom = (time, rest) => ({
  id: time,
  routeIds: ['Red'],
  activeFrom: at(time),
  activeTo: null,
  ...rest,
});

const hear = (cached, time, alerts, unansweredRouteIds = []) =>
  withFreshAlerts(cached, { alerts, unansweredRouteIds, isWhole: true }, ['Red'], at(time));

test('alerts in force come newest first, and then upcoming ones soonest first', () => {
  const alerts = ['05:00', '11:00', '07:00', '09:00'].map(time => alertFrom(time));
  const listed = alertsForRoutes(alerts, ['Red'], at('08:00'));
  expect(listed.map(({ id }) => id)).toEqual(['07:00', '05:00', '09:00', '11:00']);
});

test('an alert with no start keeps the time that it was first seen', () => {
  const seenAt = time => [alertFrom(time, { id: 'delays', hasNoStart: true })];
  const cached = hear(hear(EMPTY, '08:00', seenAt('08:00')), '09:00', seenAt('09:00'));
  expect(cached.alerts).toMatchObject([{ activeFrom: at('08:00') }]);
});

test('an alert whose operator moves its start takes the new one', () => {
  const startingAt = time => [alertFrom(time, { id: 'works' })];
  const cached = hear(hear(EMPTY, '08:00', startingAt('10:00')), '09:00', startingAt('11:00'));
  expect(cached.alerts).toMatchObject([{ activeFrom: at('11:00') }]);
});

test('checking one route does not count for another', () => {
  const cached = hear(EMPTY, '08:00', []);
  expect(['Red', 'Blue'].map(id => lastChecked(cached, id))).toEqual([at('08:00'), null]);
});

test('a route whose operator did not answer has not been checked', () => {
  expect(lastChecked(hear(EMPTY, '08:00', [], ['Red']), 'Red')).toBeNull();
});
