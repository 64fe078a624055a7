import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DepartureRow } from '../../components/DepartureRow';
import { Divider } from '../../components/Divider';
import { useListSpacing } from '../../components/Screen';
import { inTimeOrder } from '../../transit/departures/rows';
import type { Departure, LineBoard } from '../../transit/departures/types';
import type { Instant } from '../../transit/time/units';
import type { Route } from '../../transit/timetable/types';
import { DepartureButton } from './DepartureButton';
import { RouteCard } from './RouteCard';

export interface DepartureListProps {
  header: ReactElement;
  /** Only the lines of these routes are listed. */
  routes: readonly Route[];
  lines: LineBoard[];
  isByTime: boolean;
  isFirstPass: boolean;
  walkMinutes: number | null;
  now: Instant;
}

type Item = { key: string } & ({ route: Route } | { departure: Departure });

/** About what fills the sheet. */
const CARDS_ON_SCREEN = 2;
const ROWS_ON_SCREEN = 8;

/** A card for each route, or a row for each departure in order of time. */
export function DepartureList({
  header,
  routes,
  lines,
  isByTime,
  isFirstPass,
  ...timing
}: DepartureListProps): ReactElement {
  const spacing = useListSpacing();
  const departures = lines.flatMap(line => (routes.includes(line.route) ? line.departures : []));
  const items: Item[] = isByTime
    ? inTimeOrder(departures).map((departure, index) => ({ key: String(index), departure }))
    : routes.map(route => ({ key: `${route.id} ${route.vehicle}`, route }));
  const screenful = isByTime ? ROWS_ON_SCREEN : CARDS_ON_SCREEN;

  const renderItem = ({ item }: { item: Item }): ReactElement =>
    'route' in item ? (
      <RouteCard route={item.route} board={lines} isFolded={routes.length > 1} {...timing} />
    ) : (
      <DepartureButton departure={item.departure} style={styles.row} {...timing}>
        <DepartureRow departures={[item.departure]} walkMinutes={timing.walkMinutes} namesLine />
      </DepartureButton>
    );

  return (
    <BottomSheetFlatList<Item>
      data={isFirstPass ? items.slice(0, screenful) : items}
      renderItem={renderItem}
      ListHeaderComponent={header}
      initialNumToRender={2 * screenful}
      maxToRenderPerBatch={screenful}
      windowSize={5}
      contentContainerStyle={spacing.contentContainerStyle}
      ItemSeparatorComponent={isByTime ? Divider : spacing.ItemSeparatorComponent}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 7, paddingHorizontal: 4 } });
