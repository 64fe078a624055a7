import type { ReactElement } from 'react';
import type { SavedPlace } from '../../transit/saved/places';
import type { IconName } from '../Icon';
import { ListRow, type ListRowProps } from '../ListRow';

export interface SavedPlaceRowProps extends Pick<ListRowProps, 'onPress' | 'aria-label' | 'style'> {
  saved: SavedPlace;
}

const ICONS = new Map<string, IconName>([
  ['Home', 'home-outline'],
  ['Work', 'briefcase-outline'],
]);

export function iconForLabel(label: string): IconName {
  return ICONS.get(label) ?? 'bookmark-outline';
}

export function SavedPlaceRow({ saved, ...control }: SavedPlaceRowProps): ReactElement {
  const { label, place } = saved;
  const caption = place.name === label ? undefined : place.name;
  return <ListRow icon={iconForLabel(label)} title={label} caption={caption} {...control} />;
}
