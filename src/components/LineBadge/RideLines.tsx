import { Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRegion } from '../../context/RegionContext';
import { routesOf, type Ride } from '../../transit/planner/rides';
import { operatorToName } from '../../wording/rides';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { LineBadge } from './LineBadge';
import { LineLabel } from './LineLabel';

/** What to board for a ride: its line, what `children` say of that line, then any other that will do. */
export function RideLines({ ride, children }: PropsWithChildren<{ ride: Ride }>): ReactElement {
  const operator = operatorToName(ride.route, useRegion().timetable.info.feeds);
  return (
    <Row wraps gap={4} style={styles.shrinks}>
      <LineLabel route={ride.route} />
      {operator && (
        <AppText variant="small" color="secondary">
          {operator}
        </AppText>
      )}
      {children}
      {routesOf(ride)
        .slice(1)
        .map(route => (
          <Fragment key={route.id}>
            <AppText variant="small" color="secondary">
              or
            </AppText>
            <LineBadge route={route} />
          </Fragment>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({ shrinks: { flexShrink: 1 } });
