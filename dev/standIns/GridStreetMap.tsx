import { range } from 'es-toolkit/math';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MapPicture } from '../../src/components/TransitMap/MapPicture';
import { cameraOver } from '../../src/map/camera';
import { drawScene } from '../../src/map/drawScene';
import type { StreetMapProps } from '../../src/services/StreetMap';
import { useColors } from '../../src/theme';

const STREETS = range(40)
  .map(street => `M${street * 36} 0V1400M0 ${street * 36}H1400`)
  .join('');

/** Stands in for Google's map: the same scene over a grid of invented streets. */
export function GridStreetMap({ scene, focus, padding, onReady }: StreetMapProps): ReactElement {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    setFrame({ width: layout.width, height: layout.height });
    onReady();
  };
  const camera = cameraOver(focus ?? scene.bounds, frame, padding);
  return (
    <View testID="street-map" style={StyleSheet.absoluteFill} onLayout={measure}>
      <Svg {...frame}>
        <Path d={STREETS} stroke={useColors().card} strokeWidth={4} />
      </Svg>
      <MapPicture scene={drawScene(scene, [], { camera, frame, padding })} base={null} />
    </View>
  );
}
