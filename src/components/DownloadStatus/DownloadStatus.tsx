import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStores } from '../../context/StoresContext';
import { useWatched } from '../../hooks/app/useWatched';
import type { DownloadFailure } from '../../storage/PackageStore';
import { radius, themedStyles } from '../../theme';
import { AppText } from '../AppText';
import { Notice } from '../Notice';
import { Row } from '../Row';

export interface DownloadStatusProps {
  regionId: string;
  onRetry: () => void;
}

const FAILURES: Record<DownloadFailure, string> = {
  interrupted: 'The download did not finish. Check your connection and free space.',
  damaged: 'The download arrived damaged and was deleted.',
  needsNewerApp: 'This timetable needs a newer Whistlestop. Update the app first.',
};

/** A region's progress bar, or why its download failed. Nothing while there is neither. */
export function DownloadStatus({ regionId, onRetry }: DownloadStatusProps): ReactElement | null {
  const styles = useStyles();
  const state = useWatched(useStores().packages.downloads)[regionId];
  if (!state) {
    return null;
  }
  if (state.status === 'failed') {
    const action =
      state.failure === 'needsNewerApp' ? undefined : { label: 'Retry', onPress: onRetry };
    return (
      <Notice
        icon="alert-circle-outline"
        tone="danger"
        text={FAILURES[state.failure]}
        action={action}
      />
    );
  }
  const percent = Math.floor(state.share * 100);
  return (
    <Row
      accessible
      role="progressbar"
      aria-label="Downloading"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <AppText variant="fact" color="caption">
        {percent}%
      </AppText>
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  track: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.well },
  fill: { height: 6, minWidth: 6, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
