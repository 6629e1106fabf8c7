import { useNavigation } from '@react-navigation/native';

/** Returns a function that pops the screen only while it is focused, so that a double tap cannot pop two. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  };
}
