import type { ColorName } from '../theme/colors';
import type { DrawnLayer, Layer } from '../transit/map/BaseMap';

interface LayerStyle {
  color: ColorName;
  /** The zoom of the widest view that shows the layer. */
  shownFrom: number;
  /** Of a line, in points at zoom 16. A layer of areas has none. */
  width?: number;
}

export const LAYER_STYLES: Record<DrawnLayer, LayerStyle> = {
  park: { color: 'mapPark', shownFrom: 0 },
  water: { color: 'mapWater', shownFrom: 0 },
  river: { color: 'mapWater', shownFrom: 0, width: 4 },
  shore: { color: 'mapWater', shownFrom: 0, width: 8 },
  pier: { color: 'mapLand', shownFrom: 12 },
  path: { color: 'mapStreet', shownFrom: 14.6, width: 1.4 },
  lane: { color: 'mapStreet', shownFrom: 0, width: 3.2 },
  street: { color: 'mapStreet', shownFrom: 0, width: 6 },
  road: { color: 'mapRoad', shownFrom: 10.6, width: 9.5 },
  avenue: { color: 'mapHighway', shownFrom: 0, width: 11.5 },
  highway: { color: 'mapHighway', shownFrom: 0, width: 13 },
};

export const LABEL_STYLES = {
  district: { color: 'mapText', halo: 'mapLand', fontSize: 10, spacing: 28, isUpperCase: true },
  street: { color: 'mapText', halo: 'mapLand', fontSize: 10.5, spacing: 9, isUpperCase: false },
  water: {
    color: 'mapWaterText',
    halo: 'mapWater',
    fontSize: 10.5,
    spacing: 9,
    isUpperCase: false,
  },
  park: { color: 'mapParkText', halo: 'mapPark', fontSize: 10.5, spacing: 9, isUpperCase: false },
} as const;

export type LabelKind = keyof typeof LABEL_STYLES;

/** In the order in which they get room. */
export const NAMED_LAYERS: { layer: Layer; kind: LabelKind; shownFrom: number }[] = [
  { layer: 'districtName', kind: 'district', shownFrom: 0 },
  { layer: 'river', kind: 'water', shownFrom: 11 },
  { layer: 'avenue', kind: 'street', shownFrom: 12.6 },
  { layer: 'road', kind: 'street', shownFrom: 13.2 },
  { layer: 'waterName', kind: 'water', shownFrom: 0 },
  { layer: 'parkName', kind: 'park', shownFrom: 0 },
  { layer: 'street', kind: 'street', shownFrom: 0 },
  { layer: 'highway', kind: 'street', shownFrom: 0 },
  { layer: 'lane', kind: 'street', shownFrom: 15 },
];

/** Lines narrow a little more slowly than the ground shrinks, so that they stay in sight. */
export function widthAt(zoom: number, widthAt16: number): number {
  return widthAt16 * (0.08 + 0.92 * 1.8 ** (zoom - 16));
}
