import { useEffect, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Heading } from '../../components/Heading';
import { Screen } from '../../components/Screen';
import { useSetting } from '../../hooks/saved/useSetting';
import { RegionList } from '../regions';
import { Welcome } from './Welcome';

export function FirstRun(): ReactElement {
  const [hasSeenWelcome, setHasSeenWelcome] = useSetting('hasSeenWelcome');
  const [, select] = useSetting('selectedRegionId');

  // These two steps have no navigator, so Android's back button would close the app from the second.
  useEffect(() => {
    if (Platform.OS !== 'android' || !hasSeenWelcome) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setHasSeenWelcome(false);
      return true;
    });
    return () => subscription.remove();
  }, [hasSeenWelcome, setHasSeenWelcome]);

  if (!hasSeenWelcome) {
    return <Welcome onDone={() => setHasSeenWelcome(true)} />;
  }
  return (
    <Screen
      header={
        <Heading title="Pick your city" caption="One download, then it works with no signal" />
      }>
      <RegionList onChosen={select} />
    </Screen>
  );
}
