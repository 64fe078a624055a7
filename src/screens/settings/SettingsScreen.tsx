import { uniq } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GroupLabel } from '../../components/GroupLabel';
import { Heading } from '../../components/Heading';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen, ScreenScroll } from '../../components/Screen';
import { useStores } from '../../context/StoresContext';
import { useWatched } from '../../hooks/app/useWatched';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MAX_PINS } from '../../transit/saved/pins';
import { Cities } from './Cities';
import { ClearData } from './ClearData';
import { ClockAndUnits } from './ClockAndUnits';
import { StreetMapSwitch } from './StreetMapSwitch';
import { WalkingSpeed } from './WalkingSpeed';

const APP_CREDIT =
  'Set in Bricolage Grotesque and JetBrains Mono (SIL Open Font License), with Material Design Icons (Apache 2.0).';

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { packages, pins } = useStores();
  const installed = useWatched(packages.installed);
  const credits = uniq([...installed.flatMap(region => region.credits), APP_CREDIT]);

  return (
    <Screen header={<Heading title="Settings" caption="No account. Kept on this phone only" />}>
      <ScreenScroll>
        <Cities />

        <GroupLabel label="Getting around" />
        <WalkingSpeed />
        <ClockAndUnits />
        <StreetMapSwitch />
        <Card>
          <ListRow
            icon="pin-outline"
            title="Pinned stops"
            caption={`${useWatched(pins).length} of ${MAX_PINS}`}
            trailing={<Icon name="chevron-right" />}
            onPress={() => navigation.navigate('Pins')}
          />
        </Card>

        <GroupLabel label="Credits" />
        <Card>
          {credits.map(credit => (
            <AppText key={credit} variant="small" color="secondary">
              {credit}
            </AppText>
          ))}
        </Card>
        <ClearData />
      </ScreenScroll>
    </Screen>
  );
}
