import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useSetting } from '../../hooks/saved/useSetting';
import { useIsDark } from '../../theme';
import { DrawnMap, type DrawnMapProps } from './DrawnMap';
import { MapButtons } from './MapButtons';
import { useSceneWithRider } from './useSceneWithRider';

/** Google's map once the rider has asked for it and it can draw. Until then, the app's own. */
export function TransitMap(props: DrawnMapProps): ReactElement {
  const { label, focus, frame, padding, onReframe } = props;
  const scene = useSceneWithRider(props.scene);
  const isDark = useIsDark();
  const { StreetMap } = useServices();
  const [isAllowed] = useSetting('showStreetMap');
  const [isReady, setIsReady] = useState(false);
  const showsGoogle = isAllowed && isReady;

  return (
    <View style={frame}>
      {StreetMap && isAllowed && (
        <View
          accessible
          role="img"
          aria-label={label}
          aria-hidden={!isReady}
          style={StyleSheet.absoluteFill}>
          <StreetMap
            scene={scene}
            focus={focus}
            padding={padding}
            isDark={isDark}
            onReady={() => setIsReady(true)}
          />
        </View>
      )}
      {showsGoogle ? (
        <MapButtons top={padding.top} onReframe={onReframe} />
      ) : (
        <DrawnMap {...props} scene={scene} />
      )}
    </View>
  );
}
