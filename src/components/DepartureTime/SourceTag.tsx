import type { ReactElement } from 'react';
import { Tag } from '../Tag';

export function SourceTag({ isLive }: { isLive: boolean }): ReactElement {
  return (
    <Tag
      size="compact"
      label={isLive ? 'live' : 'scheduled'}
      tone={isLive ? 'accent' : 'neutral'}
    />
  );
}
