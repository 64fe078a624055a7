import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useSetting } from '../../hooks/saved/useSetting';
import { themedStyles, useIsDark } from '../../theme';
import { BlankMap, type BlankMapProps } from './BlankMap';

export interface TransitMapProps extends BlankMapProps {
  label: string;
}

/** The street map once the rider has asked for it and it can draw; until then, the blank base. */
export function TransitMap({
  label,
  scene,
  landmarks,
  frame,
  padding,
}: TransitMapProps): ReactElement {
  const styles = useStyles();
  const isDark = useIsDark();
  const { StreetMap } = useServices();
  const [isAllowed] = useSetting('showStreetMap');
  const [isReady, setIsReady] = useState(false);

  return (
    <View accessible role="img" aria-label={label} style={frame}>
      {StreetMap && isAllowed && (
        <StreetMap
          scene={scene}
          padding={padding}
          isDark={isDark}
          onReady={() => setIsReady(true)}
        />
      )}
      {!(isAllowed && isReady) && (
        <View style={[StyleSheet.absoluteFill, styles.blank]}>
          <BlankMap scene={scene} landmarks={landmarks} frame={frame} padding={padding} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({ blank: { backgroundColor: colors.mapLand } }));
