import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Screen, useContentStyle } from '../Screen';
import { Message, type MessageProps } from './Message';

/** A message that has the whole screen to itself. */
export function MessageScreen(props: MessageProps): ReactElement {
  return (
    <Screen>
      <ScrollView contentContainerStyle={[useContentStyle(), styles.centred]}>
        <Message {...props} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: 'center' } });
