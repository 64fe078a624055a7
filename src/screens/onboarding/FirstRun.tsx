import type { ReactElement } from 'react';
import { Heading } from '../../components/Heading';
import { Screen } from '../../components/Screen';
import { useSetting } from '../../hooks/useSetting';
import { RegionList } from '../regions';
import { Welcome } from './Welcome';

export function FirstRun(): ReactElement {
  const [hasSeenWelcome, setHasSeenWelcome] = useSetting('hasSeenWelcome');
  if (!hasSeenWelcome) {
    return <Welcome onDone={() => setHasSeenWelcome(true)} />;
  }
  return (
    <Screen
      header={
        <Heading title="Pick your city" caption="One download, then it works with no signal" />
      }>
      <RegionList />
    </Screen>
  );
}
