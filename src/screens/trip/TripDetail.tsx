import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Heading } from '../../components/Heading';
import { MapWithSheet } from '../../components/MapWithSheet';
import { ScreenFooter, useContentStyle } from '../../components/Screen';
import { useRegion } from '../../context/RegionContext';
import { useStores } from '../../context/StoresContext';
import { useNow } from '../../hooks/app/useClock';
import { useWatched } from '../../hooks/app/useWatched';
import { useCachedNews } from '../../hooks/following/useCachedNews';
import { useZoneNote } from '../../hooks/region/useZoneNote';
import { useColors } from '../../theme';
import { findProblem } from '../../transit/following/rideNews';
import { expectedArrival, type ChosenTrip } from '../../transit/following/trip';
import { ridesOf } from '../../transit/planner/ridesOf';
import { durationText } from '../../transit/time/format';
import { MINUTE } from '../../transit/time/units';
import { facts } from '../../wording/phrases';
import { effortText, otherDayNote, tripMinutes } from '../../wording/trips';
import { ChangeCard } from './ChangeCard';
import { FollowButton } from './FollowButton';
import { ProblemNotice } from './ProblemNotice';
import { RideCard } from './RideCard';
import { StripMap } from './StripMap';
import { tripLandmarks, tripScene } from './tripScene';
import { WalkCard } from './WalkCard';

export function TripDetail({ trip }: { trip: ChosenTrip }): ReactElement {
  const { itinerary } = trip;
  const { legs } = itinerary;
  const { zone } = useRegion();
  const colors = useColors();
  const now = useNow(MINUTE);
  const [footerHeight, setFooterHeight] = useState(0);

  const followed = useWatched(useStores().follower.trip);
  const isFollowed = followed?.itinerary.id === itinerary.id;
  const cachedNews = useCachedNews(itinerary);
  const news = isFollowed ? followed.news : cachedNews;
  const problem = findProblem(itinerary, news, now);

  const rides = ridesOf(itinerary);
  const [firstLeg] = legs;
  const lastLeg = legs.at(-1);
  const canFollow = rides.length > 0 && expectedArrival({ ...trip, news }) > now;
  const when = facts(otherDayNote(itinerary, zone, now), useZoneNote());
  const figures = facts(durationText(tripMinutes(itinerary)), effortText(itinerary));

  return (
    <MapWithSheet
      scene={useMemo(() => tripScene(itinerary, colors), [itinerary, colors])}
      landmarks={useMemo(() => tripLandmarks(itinerary), [itinerary])}
      mapLabel="Map of the trip"
      mapShare={0.34}
      footer={
        (canFollow || isFollowed) && (
          <ScreenFooter onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
            <FollowButton trip={{ ...trip, news }} isFollowed={isFollowed} />
          </ScreenFooter>
        )
      }>
      <BottomSheetScrollView contentContainerStyle={useContentStyle()}>
        <Heading
          variant="sheetTitle"
          title={`To ${trip.request.destination.name}`}
          caption={`${figures}\n${when}`.trim()}
        />
        <StripMap itinerary={itinerary} />
        {problem && <ProblemNotice problem={problem} trip={trip} />}
        {firstLeg?.kind === 'walk' && <WalkCard walk={firstLeg} />}
        {rides.map((ride, index) => {
          const previous = rides[index - 1];
          return (
            <Fragment key={index}>
              {previous && <ChangeCard trip={trip} from={previous} to={ride} />}
              <RideCard ride={ride} news={news[index]} />
            </Fragment>
          );
        })}
        {lastLeg?.kind === 'walk' && lastLeg !== firstLeg && <WalkCard walk={lastLeg} />}
        <View style={{ height: footerHeight }} />
      </BottomSheetScrollView>
    </MapWithSheet>
  );
}
