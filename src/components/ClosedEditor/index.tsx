import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { Screen } from '../Screen';

/** Leaves an editor screen whose draft has closed, as when a save ends behind the lock. */
export function ClosedEditor(): ReactNode {
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => navigation.goBack(), [navigation]));
  return <Screen>{null}</Screen>;
}
