import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStores } from '../../context/StoresContext';
import { useWatched } from '../../hooks/app/useWatched';
import type { DownloadFailure } from '../../storage/regions/Downloads';
import { radius, themedStyles } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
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
  withdrawn: 'This city is no longer on offer.',
};

/** A region's progress bar, or why its download failed. Nothing while there is neither. */
export function DownloadStatus({ regionId, onRetry }: DownloadStatusProps): ReactElement | null {
  const styles = useStyles();
  const { downloads } = useStores().packages;
  const state = useWatched(downloads)[regionId];
  if (!state || state.status === 'canceled') {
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
    <Row gap={14}>
      <Row
        style={styles.progress}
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
      <Button
        label="Cancel"
        aria-label={`Cancel downloading ${state.entry.name}`}
        look="quiet"
        size="small"
        onPress={() => downloads.cancel(regionId)}
      />
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  progress: { flex: 1 },
  track: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.well },
  fill: { height: 6, minWidth: 6, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
