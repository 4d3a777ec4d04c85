import { View } from "react-native";
import { Logo } from "~/components/Logo";
import { defineStyles } from "~/theme/defineStyles";

export function SplashScreen() {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Logo size={136} />
    </View>
  );
}

const useStyles = defineStyles(({ tones }) => ({
  screen: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: tones.header.background,
  },
}));
