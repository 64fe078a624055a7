import { uniqBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { lineName } from '../../transit/timetable/lineName';
import type { Route } from '../../transit/timetable/types';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { LineBadge } from './LineBadge';

/** About two rows of badges, counting each as its letters plus its padding. */
const MAX_CHARACTERS = 60;
const PADDING_CHARACTERS = 3;

export function LineBadges({ routes }: { routes: readonly Route[] }): ReactElement {
  const lines = uniqBy(routes, lineName);
  let characters = 0;
  const shown = lines.filter((route, index) => {
    characters += lineName(route).length + PADDING_CHARACTERS;
    return index === 0 || characters <= MAX_CHARACTERS;
  });
  return (
    <Row wraps gap={4}>
      {shown.map(route => (
        <LineBadge key={lineName(route)} route={route} isBrief />
      ))}
      {shown.length < lines.length && (
        <AppText variant="fact" color="caption">
          +{lines.length - shown.length}
        </AppText>
      )}
    </Row>
  );
}
