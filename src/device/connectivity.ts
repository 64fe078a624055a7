import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';
import pLimit from 'p-limit';
import type { Connection, Connectivity } from '../services/Connectivity';
import { iosStatus } from './iosStatus';

/** By default NetInfo polls a Google address. Call this first: it drops earlier listeners. */
export function disableReachabilityProbe(): void {
  NetInfo.configure({ reachabilityShouldRun: () => false });
}

async function toConnection(state: NetInfoState): Promise<Connection> {
  if (state.type === NetInfoStateType.none) {
    return 'offline';
  }
  // An unknown network is worth a feed request, but not a package download.
  const mayCost =
    state.type === NetInfoStateType.unknown ||
    state.details.isConnectionExpensive ||
    (await iosStatus?.isNetworkCostly());
  return mayCost ? 'metered' : 'unmetered';
}

export const connectivity: Connectivity = {
  // `NetInfo.fetch` answers from memory, which goes stale while iOS has the app suspended.
  current: async () => toConnection(await NetInfo.refresh()),

  subscribe(listener) {
    // NetInfo also reports changes of signal strength and address.
    let reported: Connection | null = null;
    const inOrder = pLimit(1);
    const report = async (state: NetInfoState): Promise<void> => {
      const connection = await toConnection(state);
      if (connection !== reported) {
        reported = connection;
        listener(connection);
      }
    };
    return NetInfo.addEventListener(state => void inOrder(report, state));
  },
};
