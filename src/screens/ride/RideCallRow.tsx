import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { CallRow, type CallRowProps } from '../../components/CallRow';
import { SourceTag } from '../../components/DepartureTime';
import { Tag } from '../../components/Tag';
import { useRegion } from '../../context/RegionContext';
import { expectedAt } from '../../transit/departures/countdown';
import type { RideCall } from '../../transit/departures/ride';
import { clockTime } from '../../transit/time/format';
import { platformText } from '../../wording/lines';
import { facts } from '../../wording/phrases';

export interface RideCallRowProps extends Pick<
  CallRowProps,
  'lineColor' | 'isFirst' | 'isLast' | 'isKey'
> {
  call: RideCall;
  /** False where one tag serves the whole ride. */
  hasOwnTag: boolean;
}

const RESTRICTIONS = { pickUpOnly: 'Pick-up only', dropOffOnly: 'Drop-off only' };

export function RideCallRow({ call, hasOwnTag, ...rest }: RideCallRowProps): ReactElement {
  const { zone } = useRegion();
  const { stop, isPassed, isCanceled, restriction } = call;
  const scheduled = clockTime(zone, call.scheduledAt);
  // Feeds do not keep the time at which a vehicle really left.
  const time = isPassed ? '' : clockTime(zone, expectedAt(call));

  return (
    <CallRow
      time={time}
      name={stop.name}
      note={facts(
        stop.otherName,
        time !== scheduled && `Scheduled ${scheduled}`,
        platformText(call.platform),
      )}
      isPassed={isPassed}
      trailing={
        <>
          {restriction && <Tag label={RESTRICTIONS[restriction]} tone="warning" size="compact" />}
          {isCanceled && <Tag label="canceled" tone="danger" size="compact" />}
          {isPassed && !isCanceled && (
            <AppText variant="note" color="caption">
              passed
            </AppText>
          )}
          {hasOwnTag && !isPassed && !isCanceled && (
            <SourceTag isLive={call.estimatedAt !== null} />
          )}
        </>
      }
      {...rest}
    />
  );
}
