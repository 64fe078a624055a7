import { itemAt } from '../collections';
import type { RideLeg } from '../planner/types';
import type { Instant } from '../time/units';
import { arrivalAt, departureAt } from '../timetable/runs';
import { divertLeg } from './divertLeg';
import { expectedItinerary } from './expectedItinerary';
import { callsOfLeg, type LiveView, type MatchedCall } from './LiveView';
import { reportOn, type RunReport, type RunReports } from './runReport';
import type { ReportedTrip } from './trip';
import { withLiveTimes, type EndCalls } from './withLiveTimes';

/** Adds the latest live data to what was known about a trip's runs. Silence changes nothing. */
export async function readReports(
  { itinerary, reports }: ReportedTrip,
  view: LiveView,
): Promise<RunReports> {
  const updated: RunReports = {};
  for (const leg of itinerary.legs.filter(each => each.kind === 'ride')) {
    const known = reportOn(leg, reports);
    const report = known.hasArrived ? known : await readReport(leg, known, view);
    const hasJustLeft = report.hasDeparted && !known.hasDeparted;
    updated[leg.runId] = hasJustLeft
      ? withItsWait(report, leg, { itinerary, reports: updated }, view.now)
      : report;
  }
  return updated;
}

/** A vehicle that should wait for the leg before is taken to have done so, unless it has gone sooner. */
function withItsWait(
  report: RunReport,
  leg: RideLeg,
  { itinerary, reports }: ReportedTrip,
  now: Instant,
): RunReport {
  const stillThere = { ...reports, [leg.runId]: { ...report, hasDeparted: false } };
  const { legs } = expectedItinerary({ itinerary, reports: stillThere });
  const waitedUntil = Math.min(itemAt(legs, itinerary.legs.indexOf(leg)).depart, now);
  return { ...report, departDelay: waitedUntil - leg.depart };
}

async function readReport(leg: RideLeg, known: RunReport, view: LiveView): Promise<RunReport> {
  const ends = await readEndCalls(leg, view);
  const report = withService(known, ends);
  const isRunning = report.status === 'running';
  const isOnBoard = (known.divertedLeg ?? leg).arrive + known.arriveDelay > view.now;
  if (!isRunning && known.hasDeparted && !isOnBoard) {
    // It was called off after the rider had left it.
    return known;
  }

  const endsElsewhere = isRunning ? report.skipsTo : known.hasDeparted;
  if (!endsElsewhere) {
    return withLiveTimes({ ...report, divertedLeg: null }, leg, ends, view.now);
  }
  const divertedLeg = ends.alighting
    ? await divertLeg(leg, ends.alighting.runCall, report, view)
    : known.divertedLeg;
  if (!isRunning && divertedLeg?.to.id === leg.to.id) {
    // The next stop is the rider's own.
    return known;
  }
  const ridden = divertedLeg ?? leg;
  return withLiveTimes(
    { ...report, divertedLeg },
    ridden,
    await readEndCalls(ridden, view),
    view.now,
  );
}

/** The timetable's time tells a loop's two visits apart. */
async function readEndCalls(leg: RideLeg, view: LiveView): Promise<EndCalls> {
  const { from, to, depart, arrive } = leg;
  const calls = await callsOfLeg(leg, [from.id, to.id], view);
  return {
    boarding: calls.find(
      ({ stopId, runCall }) =>
        stopId === from.id && departureAt(runCall.run, runCall.call) === depart,
    ),
    alighting: calls.find(
      ({ stopId, runCall }) => stopId === to.id && arrivalAt(runCall.run, runCall.call) === arrive,
    ),
  };
}

function withService(known: RunReport, { boarding, alighting }: EndCalls): RunReport {
  const heard = (alighting ?? boarding)?.status ?? known.status;
  return {
    ...known,
    status: heard === 'canceled' || heard === 'deleted' ? heard : 'running',
    skipsFrom: !known.hasDeparted && isSkipped(boarding, known.skipsFrom),
    skipsTo: isSkipped(alighting, known.skipsTo),
  };
}

/** Once a vehicle has gone by a stop that it skipped, feeds drop that call like any other. */
function isSkipped(call: MatchedCall | undefined, wasSkipped: boolean): boolean {
  return !call || call.status === 'passed' ? wasSkipped : call.status === 'skipped';
}
