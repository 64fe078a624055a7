import { Fragment, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { LineLabel } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import type { Leg } from '../../transit/planner/types';
import { minutesBetween } from '../../transit/time/format';

export function LegChain({ legs }: { legs: Leg[] }): ReactElement {
  return (
    <Row wraps gap={3}>
      {legs.map((leg, index) => (
        <Fragment key={index}>
          {index > 0 && <Icon name="chevron-right" size={14} color="faint" />}
          {leg.kind === 'ride' ? (
            <LineLabel route={leg.route} />
          ) : (
            <Row gap={0}>
              <Icon name="walk" size={17} />
              <AppText variant="fact" color="secondary">
                {minutesBetween(leg.depart, leg.arrive)}
              </AppText>
            </Row>
          )}
        </Fragment>
      ))}
    </Row>
  );
}
