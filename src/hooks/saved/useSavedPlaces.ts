import { union } from 'es-toolkit/array';
import { useRegion } from '../../context/RegionContext';
import { useStores } from '../../context/StoresContext';
import { reportFailedSave } from '../../lib/toast';
import type { TripEnd } from '../../transit/planner/types';
import { savedAs, USUAL_NICKNAMES, withSaved, type SavedPlace } from '../../transit/saved/places';
import { useWatched } from '../app/useWatched';

interface SavedPlaces {
  /** This region's: Home, Work, then the others in the order that they were saved. */
  saved: SavedPlace[];
  save: (nickname: string, place: TripEnd, renamed?: SavedPlace) => void;
  remove: (saved: SavedPlace) => void;
}

export function useSavedPlaces(): SavedPlaces {
  const { savedPlaces } = useStores();
  const regionId = useRegion().region.id;
  const inRegion = useWatched(savedPlaces).filter(each => each.regionId === regionId);
  const usual = USUAL_NICKNAMES.flatMap(nickname => savedAs(inRegion, nickname) ?? []);
  return {
    saved: union(usual, inRegion),
    save: (nickname, place, renamed) =>
      reportFailedSave(
        savedPlaces.update(all => withSaved(all, { regionId, nickname, place }, renamed)),
      ),
    remove: saved =>
      reportFailedSave(savedPlaces.update(all => all.filter(each => each !== saved))),
  };
}
