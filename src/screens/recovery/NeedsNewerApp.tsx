import type { ReactElement } from 'react';
import { Message } from '../../components/Message';
import { Screen, ScreenScroll } from '../../components/Screen';

export function NeedsNewerApp(): ReactElement {
  return (
    <Screen>
      <ScreenScroll>
        <Message
          icon="cellphone-arrow-down"
          title="Update the app"
          body="A newer version of Whistlestop saved your pins, lines and timetables. They are untouched, and will be here once you update it from the app store."
        />
      </ScreenScroll>
    </Screen>
  );
}
