import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useLocation } from '../../hooks/app/useLocation';
import type { MapScene } from '../../services/StreetMap';
import { useColors, WHITE } from '../../theme';

/** A rider on foot covers about 20 m in this time. */
const REFRESH_SECONDS = 15;

/** Adds the rider's position, as the blue dot that they know from other maps. */
export function useSceneWithRider(scene: MapScene): MapScene {
  const { position } = useLocation(useIsFocused(), REFRESH_SECONDS);
  const { mapRider } = useColors();
  return useMemo(() => {
    if (!position) {
      return scene;
    }
    const glow = { position, radius: 14, fill: `${mapRider}33`, ring: 'transparent' };
    const dot = { position, radius: 6, fill: mapRider, ring: WHITE };
    return { ...scene, markers: [glow, ...scene.markers, dot] };
  }, [scene, position, mapRider]);
}
