import type { ReactElement } from 'react';
import { BackButton } from '../../components/BackButton';
import { TimetableNotice } from '../../components/BoardNotices';
import { Gone } from '../../components/Gone';
import { Heading } from '../../components/Heading';
import { ModeSwitches } from '../../components/ModeSwitches';
import { LongTitleScreen } from '../../components/Screen';
import { SideScroller } from '../../components/SideScroller';
import { usePlan } from '../../context/PlanContext';
import { useRegion } from '../../context/RegionContext';
import { useServices } from '../../context/ServicesContext';
import { useZoneNote } from '../../hooks/region/useZoneNote';
import { useSetting } from '../../hooks/saved/useSetting';
import { MODES } from '../../transit/modes';
import { timeInSentence } from '../../transit/time/format';
import { facts } from '../../wording/phrases';
import { TripOptions } from './TripOptions';

const STEP_NAMES = { earlier: 'Earlier trips', later: 'Later trips' };

export function ResultsScreen(): ReactElement {
  const { zone } = useRegion();
  const { clock } = useServices();
  const zoneNote = useZoneNote();
  const [walkSpeedMps] = useSetting('walkSpeedMps');
  const { question, modesOff } = usePlan();
  if (!question) {
    return <Gone title="This plan was for another city" />;
  }

  const { origin, destination, mode, time, step } = question;
  const asked = `${mode === 'arriveBy' ? 'Arrive by' : 'Depart at'} ${timeInSentence(zone, time, clock.now())}`;
  return (
    <LongTitleScreen
      header={
        <>
          <Heading
            variant="sheetTitle"
            title={`To ${destination.name}`}
            caption={`From ${origin.name}\n${facts(step ? STEP_NAMES[step] : asked, zoneNote)}`}
            leading={<BackButton />}
          />
          <SideScroller>
            <ModeSwitches />
          </SideScroller>
        </>
      }>
      <TimetableNotice />
      <TripOptions
        request={{
          ...question,
          walkSpeedMps,
          modes: MODES.filter(each => !modesOff.includes(each)),
        }}
      />
    </LongTitleScreen>
  );
}
