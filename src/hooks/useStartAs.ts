import { useNavigation } from '@react-navigation/native';
import type { Party } from '@domain/records/trips';
import { useRole } from './useMe';

/** Gives a function that opens a side of the app at its first tab. */
export function useStartAs() {
  const navigation = useNavigation();
  const [, setRole] = useRole();
  return (role: Party) => {
    setRole(role);
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  };
}
