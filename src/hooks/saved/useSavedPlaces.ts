import { union } from 'es-toolkit/array';
import { useRegion } from '../../context/RegionContext';
import { useStores } from '../../context/StoresContext';
import { reportFailedSave } from '../../lib/toast';
import type { TripEnd } from '../../transit/planner/types';
import { savedAs, USUAL_LABELS, withSaved, type SavedPlace } from '../../transit/saved/places';
import { useWatched } from '../app/useWatched';

interface SavedPlaces {
  /** This region's: Home, Work, then the others in the order that they were saved. */
  saved: SavedPlace[];
  save: (label: string, place: TripEnd, renamed?: SavedPlace) => void;
  remove: (saved: SavedPlace) => void;
}

export function useSavedPlaces(): SavedPlaces {
  const { savedPlaces } = useStores();
  const regionId = useRegion().region.id;
  const inRegion = useWatched(savedPlaces).filter(each => each.regionId === regionId);
  const usual = USUAL_LABELS.flatMap(label => savedAs(inRegion, label) ?? []);
  return {
    saved: union(usual, inRegion),
    save: (label, place, renamed) =>
      reportFailedSave(
        savedPlaces.update(all => withSaved(all, { regionId, label, place }, renamed)),
      ),
    remove: saved =>
      reportFailedSave(savedPlaces.update(all => all.filter(each => each !== saved))),
  };
}
