import { useNavigation } from "@react-navigation/native";

/**
 * The stack actions that follow an awaited write. Each is a no-op once the scene
 * has lost focus, since it would remove or replace whichever scene is on top by then.
 */
export function useFocusedNavigation() {
  const navigation = useNavigation();
  const guardAction =
    (action) =>
    (...args) => {
      if (navigation.isFocused()) action(...args);
    };

  return {
    goBack: guardAction(navigation.goBack),
    popTo: guardAction(navigation.popTo),
    replace: guardAction(navigation.replace),
  };
}
