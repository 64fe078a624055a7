import { Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { routesOf, type Ride } from '../../transit/planner/rides';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { LineBadge } from './LineBadge';
import { LineLabel, type LineLabelProps } from './LineLabel';

export interface RideLinesProps extends PropsWithChildren, Omit<LineLabelProps, 'route'> {
  ride: Ride;
}

/** What to board for a ride: its line, what `children` say of that line, then any other that will do. */
export function RideLines({
  ride,
  isBrief,
  namesOperator,
  children,
}: RideLinesProps): ReactElement {
  return (
    <Row wraps gap={4} style={styles.shrinks}>
      <LineLabel route={ride.route} isBrief={isBrief} namesOperator={namesOperator} />
      {children}
      {routesOf(ride)
        .slice(1)
        .map(route => (
          <Fragment key={route.id}>
            <AppText variant="small" color="secondary">
              or
            </AppText>
            <LineBadge route={route} isBrief={isBrief} />
          </Fragment>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({ shrinks: { flexShrink: 1 } });
