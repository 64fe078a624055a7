import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CurrentLeg } from '../../components/CurrentLeg';
import { Heading } from '../../components/Heading';
import { MapWithSheet } from '../../components/MapWithSheet';
import { ScreenFooter, useContentStyle } from '../../components/Screen';
import { useRegion } from '../../context/RegionContext';
import { useStores } from '../../context/StoresContext';
import { useWatched } from '../../hooks/app/useWatched';
import { useCachedReports } from '../../hooks/following/useCachedReports';
import { useTripState } from '../../hooks/following/useTripState';
import { useZoneNote } from '../../hooks/region/useZoneNote';
import { useColors } from '../../theme';
import type { ChosenTrip } from '../../transit/following/trip';
import { durationText } from '../../transit/time/format';
import { facts } from '../../wording/phrases';
import { effortText, otherDayNote, tripMinutes } from '../../wording/trips';
import { FollowButton } from './FollowButton';
import { LegCards } from './LegCards';
import { StripMap } from './StripMap';
import { TripProblems } from './TripProblems';
import { tripLandmarks, tripScene } from './tripScene';

export function TripDetail({ trip: chosen }: { trip: ChosenTrip }): ReactElement {
  const { itinerary, request } = chosen;
  const { zone } = useRegion();
  const colors = useColors();
  const [footerHeight, setFooterHeight] = useState(0);

  const followed = useWatched(useStores().follower.trip);
  const isFollowed = followed?.itinerary.id === itinerary.id;
  const cachedReports = useCachedReports(chosen, !isFollowed);
  const trip = isFollowed ? followed : { ...chosen, reports: cachedReports };
  const { state, now } = useTripState(trip);

  const isBroken = state.arriveAt === null;
  const canFollow = state.rides.some(({ expected }) => expected.arrive > now);
  const zoneNote = useZoneNote({ from: itinerary.departAt, to: state.itinerary.arriveAt });
  const when = facts(otherDayNote(state.itinerary, zone, now), zoneNote);
  const duration = !isBroken && durationText(tripMinutes(state.itinerary));
  const figures = facts(duration, effortText(itinerary));

  return (
    <MapWithSheet
      scene={useMemo(() => tripScene(itinerary, colors), [itinerary, colors])}
      landmarks={useMemo(() => tripLandmarks(itinerary), [itinerary])}
      mapLabel="Map of the trip"
      mapShare={0.34}
      footer={
        (canFollow || isFollowed) && (
          <ScreenFooter onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
            <FollowButton trip={trip} followed={followed} />
          </ScreenFooter>
        )
      }>
      <BottomSheetScrollView contentContainerStyle={useContentStyle()}>
        <Heading
          variant="sheetTitle"
          title={`To ${request.destination.name}`}
          caption={`${figures}\n${when}`.trim()}
        />
        {state.problems.length > 0 && <TripProblems trip={trip} problems={state.problems} />}
        {isFollowed && <CurrentLeg state={state} now={now} />}
        <StripMap itinerary={state.itinerary} isBroken={isBroken} />
        <LegCards request={request} state={state} isFollowed={isFollowed} />
        <View style={{ height: footerHeight }} />
      </BottomSheetScrollView>
    </MapWithSheet>
  );
}
