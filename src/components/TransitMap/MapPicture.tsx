import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { pictureBox } from '../../map/camera';
import { BaseLayers } from './BaseLayers';
import { MapName } from './MapName';
import { SceneLayers } from './SceneLayers';
import type { Drawing } from './useDrawing';

/** One still picture, which reaches beyond the frame on every side. */
export const MapPicture = memo(function Picture({ scene, base }: Drawing): ReactElement {
  const picture = pictureBox(scene.view.frame);
  const { x, y, width, height } = picture;
  return (
    <>
      <Svg
        width={width}
        height={height}
        viewBox={`${x} ${y} ${width} ${height}`}
        style={[styles.picture, { left: x, top: y }]}>
        {base && <BaseLayers base={base} picture={picture} />}
        <SceneLayers {...scene} />
      </Svg>
      {scene.names.map((name, index) => (
        <MapName key={index} {...name} />
      ))}
    </>
  );
});

const styles = StyleSheet.create({ picture: { position: 'absolute' } });
