import fc from 'fast-check';
import { at, metres, tinyRegion } from '../../../../__tests__/support/tinyNetwork';
import { neighbours } from '../../collections';
import { parseDay } from '../../time/units';
import { runIdOf } from '../../timetable/runId';
import { Planner } from '../Planner';
import { bruteForce, leaves } from './bruteForce';
import { anyNetwork, anyRequest, asTinyNetwork } from './randomNetworks';

/** Scores alone would pass a trip whose rides were moved so that a change cannot be made. */
function connects({ legs }) {
  const rides = legs.filter(leg => leg.kind === 'ride');
  return (
    neighbours(legs).every(([a, b]) => a.arrive <= b.depart) &&
    neighbours(rides).every(([a, b]) => a.arrive + b.changeSeconds <= b.depart)
  );
}

const instantOf = minute => at('00:00') + minute * 60;

function toAvoidedRun({ id, line, calls }) {
  const run = { serviceDay: parseDay('2027-01-08'), start: instantOf(leaves(calls[0])) };
  return { routeId: `x:${line}`, runId: runIdOf(`x:${id}`, run) };
}

async function plannerScores(planner, { runs }, { from, to, minute, avoidedRuns, ...request }) {
  const time = instantOf(minute);
  const outcome = await planner.plan({
    ...request,
    time,
    avoid: avoidedRuns.map(id => toAvoidedRun(runs[id])),
    origin: metres(...from),
    destination: metres(...to),
  });
  const score = trip => [
    (request.mode === 'departAt' ? trip.arriveAt - time : time - trip.departAt) / 60,
    trip.changes,
    trip.walkSeconds / 60,
  ];
  return Object.fromEntries(
    (outcome.itineraries ?? [])
      .filter(connects)
      .flatMap(trip => trip.labels.map(label => [label, score(trip)])),
  );
}

test('on random networks, each option is as good as brute force can find', async () => {
  const agrees = fc.asyncProperty(
    anyNetwork,
    fc.array(anyRequest, { minLength: 6, maxLength: 6 }),
    async (network, requests) => {
      const planner = await Planner.load(await tinyRegion(asTinyNetwork(network)), at('22:00'));
      for (const request of requests) {
        expect(await plannerScores(planner, network, request)).toEqual(
          bruteForce(network, request),
        );
      }
    },
  );
  await fc.assert(agrees, { seed: 2027, numRuns: 40, unbiased: true, endOnFailure: true });
});
