import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';
import type { Connection, Connectivity } from '../services/Connectivity';

/** By default NetInfo polls a Google address. Call this first: it drops earlier listeners. */
export function disableReachabilityProbe(): void {
  NetInfo.configure({ reachabilityShouldRun: () => false });
}

function toConnection(state: NetInfoState): Connection {
  if (state.type === NetInfoStateType.none) {
    return 'offline';
  }
  // An unknown network is worth a feed request, but not a package download.
  const mayCost = state.type === NetInfoStateType.unknown || state.details.isConnectionExpensive;
  return mayCost ? 'metered' : 'unmetered';
}

export const connectivity: Connectivity = {
  // `NetInfo.fetch` answers from memory, which goes stale while iOS has the app suspended.
  current: async () => toConnection(await NetInfo.refresh()),

  subscribe(listener) {
    // NetInfo also reports changes of signal strength and address.
    let reported: Connection | null = null;
    return NetInfo.addEventListener(state => {
      const connection = toConnection(state);
      if (connection !== reported) {
        reported = connection;
        listener(connection);
      }
    });
  },
};
