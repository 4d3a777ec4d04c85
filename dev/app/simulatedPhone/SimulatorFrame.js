import { useEffect, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { Dialog } from "~/components/Dialog";
import { Icon } from "~/components/Icon";
import { Text } from "~/components/Text";
import { Touchable } from "~/components/Touchable";
import { useUser } from "~/hooks/useUser";
import { defineStyles } from "~/theme/defineStyles";
import { RADIUS } from "~/theme/metrics";
import { startDriving } from "./panel/driving";
import { SimulatorPanel } from "./panel/SimulatorPanel";
import { phoneStore } from "./phoneStore";

const TITLE = "Simulated phone";
const SIDE_BY_SIDE_WIDTH = 820;
const BEZEL_WIDTH = 8;
const PHONE_SIZE = {
  width: 390 + 2 * BEZEL_WIDTH,
  maxHeight: 844 + 2 * BEZEL_WIDTH,
};

function SidePanel() {
  const styles = useStyles();
  return (
    <ScrollView
      role="complementary"
      aria-label={TITLE}
      style={styles.panel}
      contentContainerStyle={styles.panelContent}
    >
      <Text variant="heading" role="heading" aria-level={2}>
        {TITLE}
      </Text>
      <SimulatorPanel />
    </ScrollView>
  );
}

/** A handle in the page's margin that opens the panel in a dialog. */
function PanelHandle() {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={TITLE}
        style={styles.handle}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="tune-vertical" size={16} color="card" />
      </Touchable>
      {isOpen && (
        <Dialog
          title={TITLE}
          dismissLabel="Close"
          onDismiss={() => setIsOpen(false)}
        >
          <SimulatorPanel />
        </Dialog>
      )}
    </>
  );
}

/** Shows a traveller's app as a phone, with its controls. Only styles change around `children`, so the app never remounts. */
export function SimulatorFrame({ children }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const user = useUser();
  const isPanelHidden = useStore(phoneStore, (state) => state.isPanelHidden);
  const isDriving = useStore(phoneStore, (state) => state.isDriving);
  const hasPanel = user?.role === "traveller" && !isPanelHidden;
  const isFramed = hasPanel && width >= SIDE_BY_SIDE_WIDTH;

  useEffect(
    () => (isDriving ? startDriving(phoneStore) : undefined),
    [isDriving],
  );

  return (
    <View style={[styles.fill, isFramed && styles.page]}>
      <View style={isFramed ? styles.phone : styles.fill}>{children}</View>
      {hasPanel && (isFramed ? <SidePanel /> : <PanelHandle />)}
    </View>
  );
}

const useStyles = defineStyles(({ colors, isDark }) => ({
  fill: { flex: 1 },
  page: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 32,
    padding: 16,
    backgroundColor: isDark ? colors.page : colors.hairline,
  },
  phone: {
    ...PHONE_SIZE,
    height: "100%",
    borderColor: isDark ? colors.hairline : colors.text,
    borderWidth: BEZEL_WIDTH,
    borderRadius: 32,
    overflow: "hidden",
  },
  panel: {
    flexGrow: 0,
    width: 330,
    height: "100%",
    maxHeight: PHONE_SIZE.maxHeight,
    borderRadius: RADIUS.action,
    backgroundColor: colors.card,
  },
  panelContent: { gap: 12, padding: 16 },
  handle: {
    position: "absolute",
    top: "45%",
    right: 0,
    paddingVertical: 16,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: colors.muted,
  },
}));
