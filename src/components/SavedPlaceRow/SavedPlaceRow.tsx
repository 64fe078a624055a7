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

export function iconForNickname(nickname: string): IconName {
  return ICONS.get(nickname) ?? 'bookmark-outline';
}

export function SavedPlaceRow({ saved, ...control }: SavedPlaceRowProps): ReactElement {
  const { nickname, place } = saved;
  const caption = place.name === nickname ? undefined : place.name;
  return (
    <ListRow icon={iconForNickname(nickname)} title={nickname} caption={caption} {...control} />
  );
}
