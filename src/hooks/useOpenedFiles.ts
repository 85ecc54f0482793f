import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from './useServices';

/** Opens Import for an "Open with" file. Mounted in NavigationContainer, outside any screen. */
export function useOpenedFiles(): void {
  const { fileExchange } = useServices().adapters;
  const navigation = useNavigation();
  useEffect(
    () =>
      fileExchange.subscribeToOpenedFiles(file =>
        navigation.navigate('Import', { file }),
      ),
    [fileExchange, navigation],
  );
}
