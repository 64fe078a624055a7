import { alertsFile, encodeFields } from '../../../__tests__/support/liveNetwork';
import { currentPeriod } from '../../transit/live/notice';
import { Pacer } from '../../transit/Pacer';
import { readAlerts } from './readAlerts';

async function noticeOf(alert) {
  const [notice] = await readAlerts(alertsFile(alert), new Pacer());
  return notice;
}

async function noticeOfFields(alert, header = { 1: '2.0' }) {
  const file = encodeFields({ 1: header, 2: { 1: 'id', 5: alert } });
  const [notice] = await readAlerts(file, new Pacer());
  return notice;
}

test.each([
  [['fi', 'en-html', 'en'], 'en'],
  [['fi', '', 'en-AU'], 'en-AU'],
  [['fi', ''], ''],
  [['fi', 'sv'], 'fi'],
])('of the languages %j, "%s" is chosen', async (languages, chosen) => {
  const translation = languages.map(language => ({ language, text: `in ${language}` }));
  expect((await noticeOf({ headerText: { translation } })).header).toBe(`in ${chosen}`);
});

test.each([
  ['a stated level', 'info', { severityLevel: 2, effect: 4 }],
  ['a suspension that is stated as information', 'warning', { severityLevel: 2, effect: 1 }],
  ['no service', 'severe', { severityLevel: 1, effect: 1 }],
  ['a detour', 'warning', { effect: 4 }],
  ['no clue', 'info', {}],
])('%s gives the severity %s', async (_, severity, alert) => {
  expect(await noticeOf(alert)).toMatchObject({ severity });
});

test.each([
  [8, 'info'],
  [16, 'warning'],
  [20, 'severe'],
  [21, 'severe'],
  [26, 'warning'],
  [35, 'severe'],
])("the MTA's rank %d is %s", async (rank, severity) => {
  const selector = { 2: 'C', 1001: { 1: `MTASBWY:C:${rank}` } };
  expect(await noticeOfFields({ 5: selector })).toMatchObject({ severity });
});

test('an alert shows during its communication period, with the dates of its impact', async () => {
  const notice = await noticeOfFields({ 2: { 1: 100, 2: 400 }, 3: { 1: 300, 2: 400 } });
  expect([50, 200].map(now => currentPeriod(notice, now))).toEqual([null, { from: 300, to: 400 }]);
});

test('an end in the far future is no end', async () => {
  const notice = await noticeOf({ activePeriod: [{ start: 100, end: 2 ** 53 }] });
  expect(notice.shownDuring).toEqual([{ from: 100, to: null }]);
});

test('a differential feed is refused', async () => {
  await expect(noticeOfFields({}, { 1: '2.0', 2: 1 })).rejects.toThrow('Not a full');
});

test('a text that claims to be gigabytes long is refused', async () => {
  const header = [0x0a, 0x06, 0x0a, 0xff, 0xff, 0xff, 0xff, 0x0f];
  await expect(readAlerts(Uint8Array.from(header), new Pacer())).rejects.toThrow('past the end');
});
