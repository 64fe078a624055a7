import { uniqBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GroupLabel } from '../../components/GroupLabel';
import { LineLabel } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import { useRegion } from '../../context/RegionContext';
import { useFollowedLines } from '../../hooks/saved/useFollowedLines';
import { feedOf } from '../../transit/timetable/ids';
import { lineName } from '../../transit/timetable/lineName';
import { lineList } from '../../wording/alerts';

export function FollowedLines(): ReactElement {
  const { routes, toggle } = useFollowedLines();
  const { liveFeed } = useRegion();
  const uncovered = routes.filter(route => !liveFeed.hasAlertsFor(route));
  return (
    <>
      <GroupLabel label="Your lines" />
      <Card>
        {uniqBy(routes, route => `${feedOf(route.id)} ${lineName(route)}`).map(route => (
          <Row key={route.id} style={styles.line}>
            <LineLabel route={route} />
            <Button
              label="Unfollow"
              aria-label={`Unfollow ${lineName(route)}`}
              look="quiet"
              size="small"
              onPress={() => toggle(route)}
            />
          </Row>
        ))}
        {uncovered.length > 0 && (
          <AppText variant="small" color="secondary">
            Whistlestop cannot get alerts for {lineList(uncovered)}.
          </AppText>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'space-between' } });
