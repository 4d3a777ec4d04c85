import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ConnectivityStrip } from "~/containers/ConnectivityStrip";
import { useHardwareBack } from "~/hooks/useHardwareBack";
import { useIsWide } from "~/hooks/useIsWide";
import { defineStyles } from "~/theme/defineStyles";
import { Column, ScrollColumn } from "./Column";
import { Header } from "./Header";
import { MessageBar } from "./MessageBar";
import { ModalProvider } from "./ModalProvider";
import { TabsContext } from "./TabsContext";
import { useFocusRestoration } from "./useFocusRestoration";

const BODY_BY_LAYOUT = { scroll: ScrollColumn, column: Column, full: View };

/**
 * The frame of every scene: header, connectivity strip, body and footer, clear
 * of the system bars and the keyboard.
 * @param {"scroll"|"column"|"full"} [props.layout] a padded scrolling column, a bare
 *   column for a list, or the whole window
 * @param {import("react").ReactNode} [props.actions] IconButtons with `tone="header"`
 * @param {import("react").ReactNode} [props.footer] stays at the bottom, above the keyboard
 * @param {() => void} [props.onBack] replaces going back in the stack
 */
export function Screen({
  title,
  actions,
  footer,
  layout = "scroll",
  onBack,
  children,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const hasBottomTabs = useContext(TabsContext) !== null && !isWide;
  const Body = BODY_BY_LAYOUT[layout];

  useHardwareBack(onBack);
  // The iOS back gesture cannot call `onBack`: it would leave the whole scene.
  const gestureEnabled = !onBack;
  useEffect(
    () => navigation.setOptions({ title, gestureEnabled }),
    [navigation, title, gestureEnabled],
  );

  const { recordFocus, restoreFocus } = useFocusRestoration();
  useEffect(() => {
    // A tab listens to the stack, since a change of tab keeps the focus in the tab list.
    const stackNavigation = navigation.getParent() ?? navigation;
    return stackNavigation.addListener("focus", restoreFocus);
  }, [navigation, restoreFocus]);

  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const bottomInset = hasBottomTabs ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      // In a browser an inactive tab stays behind the active one, in the tab order.
      inert={!isFocused}
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, sideInsets]}
      onFocus={recordFocus}
    >
      <ModalProvider isVisible={isFocused}>
        <Header title={title} actions={actions} onBack={onBack} />
        <ConnectivityStrip />
        <View style={styles.body}>
          <Body role="main" style={styles.body}>
            {children}
          </Body>
          {isFocused && <MessageBar />}
        </View>
        <View style={[footer && styles.footer, { paddingBottom: bottomInset }]}>
          {footer && <Column style={styles.footerContent}>{footer}</Column>}
        </View>
      </ModalProvider>
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  footer: {
    backgroundColor: colors.card,
    borderTopColor: colors.hairline,
    borderTopWidth: 1,
  },
  footerContent: { gap: 8, paddingHorizontal: 16, paddingVertical: 12 },
}));
