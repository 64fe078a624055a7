import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '../IconButton';

export function BackButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton icon="arrow-left" label="Back" repeats onPress={() => navigation.goBack()} />;
}
