import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../Button';
import { Message } from '../Message';
import { Screen, ScreenScroll } from '../Screen';

/** A screen whose subject went away while it was open, as after a timetable update. */
export function Gone({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenScroll>
        <Message icon="information-outline" title={title}>
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </Message>
      </ScreenScroll>
    </Screen>
  );
}
