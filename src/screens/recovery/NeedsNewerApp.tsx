import type { ReactElement } from 'react';
import { MessageScreen } from '../../components/Message';

export function NeedsNewerApp(): ReactElement {
  return (
    <MessageScreen
      icon="cellphone-arrow-down"
      title="Update the app"
      body="A newer version of Whistlestop saved your pins, lines and timetables. They are untouched, and will be here once you update it from the app store."
    />
  );
}
