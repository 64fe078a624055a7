import type { ReactElement } from 'react';
import { AppText } from '../AppText';
import { Tag } from '../Tag';

/** "scheduled" has no pill, so that a live time stands out on a board full of them. */
export function SourceTag({ isLive }: { isLive: boolean }): ReactElement {
  return isLive ? (
    <Tag size="compact" label="live" tone="accent" />
  ) : (
    <AppText variant="note" color="caption">
      scheduled
    </AppText>
  );
}
