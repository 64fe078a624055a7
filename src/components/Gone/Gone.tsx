import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../Button';
import { MessageScreen } from '../Message';

/** A screen whose subject went away while it was open, as after a timetable update. */
export function Gone({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <MessageScreen icon="information-outline" title={title}>
      <Button label="Go back" onPress={() => navigation.goBack()} />
    </MessageScreen>
  );
}
