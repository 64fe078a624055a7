import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRegion } from '../../context/RegionContext';
import { REPLACEMENT_BUS } from '../../wording/lines';
import { operatorToName } from '../../wording/rides';
import { AppText } from '../AppText';
import { Icon, MODE_ICONS } from '../Icon';
import { Row } from '../Row';
import { Tag } from '../Tag';
import { LineBadge, type LineBadgeProps } from './LineBadge';

export interface LineLabelProps extends Pick<LineBadgeProps, 'route' | 'isBrief'> {
  /** Adds the operator to a name that does not say what to board. */
  namesOperator?: boolean;
}

/** A line's badge, with the vehicle to look out for. */
export function LineLabel({ route, isBrief, namesOperator }: LineLabelProps): ReactElement {
  const { feeds } = useRegion().timetable.info;
  const operator = namesOperator && operatorToName(route, feeds);
  return (
    <Row wraps gap={4} style={styles.shrinks}>
      <Row gap={4} style={styles.shrinks}>
        <Icon name={MODE_ICONS[route.vehicle]} size={17} />
        <LineBadge route={route} isBrief={isBrief} />
      </Row>
      {route.replaces && <Tag label={REPLACEMENT_BUS} tone="warning" size="compact" />}
      {operator && (
        <AppText variant="small" color="secondary">
          {operator}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ shrinks: { flexShrink: 1 } });
