import { useNavigation } from '@react-navigation/native';

/** Goes back once a slow call ends, unless the user has already moved on. */
export function useLeave() {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
