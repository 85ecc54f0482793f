import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { NewPasscodeForm } from '../components/NewPasscodeForm';

export function PasscodeSetupScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <NewPasscodeForm onSaved={navigation.goBack} onBack={navigation.goBack} />
  );
}
