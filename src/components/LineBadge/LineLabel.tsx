import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Route } from '../../transit/timetable/types';
import { REPLACEMENT_BUS } from '../../wording/lines';
import { MODE_ICONS, Icon } from '../Icon';
import { Row } from '../Row';
import { Tag } from '../Tag';
import { LineBadge } from './LineBadge';

/** A line's badge, with the vehicle to look out for. */
export function LineLabel({ route }: { route: Route }): ReactElement {
  return (
    <Row wraps gap={4} style={styles.shrinks}>
      <Row gap={4} style={styles.shrinks}>
        <Icon name={MODE_ICONS[route.vehicle]} size={17} />
        <LineBadge route={route} />
      </Row>
      {route.replaces && <Tag label={REPLACEMENT_BUS} tone="warning" size="compact" />}
    </Row>
  );
}

const styles = StyleSheet.create({ shrinks: { flexShrink: 1 } });
