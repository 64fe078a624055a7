import { useState, type ReactElement } from 'react';
import { BackButton } from '../../components/BackButton';
import { TimetableNotice } from '../../components/BoardNotices';
import { Gone } from '../../components/Gone';
import { Heading } from '../../components/Heading';
import { IconButton } from '../../components/IconButton';
import { ModeSwitches } from '../../components/ModeSwitches';
import { LongTitleScreen } from '../../components/Screen';
import { WhenPicker } from '../../components/WhenPicker';
import { usePlan } from '../../context/PlanContext';
import { useRegion } from '../../context/RegionContext';
import { useServices } from '../../context/ServicesContext';
import { useZoneNote } from '../../hooks/region/useZoneNote';
import { directionOf, whenOf } from '../../transit/planner/question';
import { timeInSentence } from '../../transit/time/format';
import { facts } from '../../wording/phrases';
import { TripOptions } from './TripOptions';

const STEP_NAMES = { earlier: 'Earlier trips', later: 'Later trips' };

export function ResultsScreen(): ReactElement {
  const { zone } = useRegion();
  const { clock } = useServices();
  const { question, askAt } = usePlan();
  const zoneNote = useZoneNote({ from: question?.time });
  const [isPickingTime, setIsPickingTime] = useState(false);
  if (!question) {
    return <Gone title="This plan was for another city" />;
  }

  const { origin, destination, mode, time, steps } = question;
  const direction = directionOf(question);
  const asked = `${mode === 'arriveBy' ? 'Arrive by' : 'Depart at'} ${timeInSentence(zone, time, clock.now())}`;
  // Kept rides end when they end, and the rest of the trip has to start then.
  const isTimeFree = question.kept === undefined;

  return (
    <LongTitleScreen
      header={
        <>
          <Heading
            variant="sheetTitle"
            title={`To ${destination.name}`}
            caption={`From ${origin.name}\n${facts(asked, direction && STEP_NAMES[direction], zoneNote)}`}
            leading={<BackButton />}
            trailing={
              isTimeFree && (
                <IconButton
                  icon={isPickingTime ? 'chevron-up' : 'clock-edit-outline'}
                  label={isPickingTime ? 'Hide the time' : 'Change the time'}
                  onPress={() => setIsPickingTime(!isPickingTime)}
                />
              )
            }
          />
          <ModeSwitches />
        </>
      }>
      {isTimeFree && isPickingTime && <WhenPicker when={whenOf(question)} onChange={askAt} />}
      <TimetableNotice travelAt={steps?.at(-1)?.time ?? time} />
      <TripOptions question={question} />
    </LongTitleScreen>
  );
}
