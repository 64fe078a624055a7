import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { clockFrom, systemClock } from '../src/lib/systemClock';
import { showToast } from '../src/lib/toast';
import { toDate } from '../src/transit/time/units';
import { browserSurroundings } from './browser';
import { readPreviewOptions } from './previewOptions';
import { createStandIns } from './standIns/createStandIns';
import './preview.css';

const root = createRoot(document.body.appendChild(document.createElement('main')));
const options = readPreviewOptions(window.location.search);

if (typeof options === 'string') {
  root.render(options);
} else {
  const shift = options.time === undefined ? 0 : options.time - systemClock.now();
  const clock = clockFrom(() => toDate(systemClock.now() + shift));
  const services = createStandIns(await browserSurroundings(clock));
  const { locator, connectivity, notifications, formats } = services;

  locator.position = options.location === 'nofix' ? null : (options.at ?? locator.position);
  locator.permission = options.location === 'denied' ? 'denied' : 'granted';
  notifications.permission = options.notifications === 'denied' ? 'denied' : 'granted';
  notifications.allowsExactAlarms = options.notifications !== 'inexact';
  connectivity.set(options.offline === undefined ? 'unmetered' : 'offline');
  formats.hourCycle = options.clock === '12' ? 12 : 24;
  formats.units = options.units;

  // A browser has no lock screen, so warnings come as toasts.
  setInterval(
    () =>
      notifications
        .advanceTo(clock.now())
        .forEach(({ title, body }) => showToast(`${title}. ${body}`)),
    1000,
  );

  root.render(<App services={services} />);
}
