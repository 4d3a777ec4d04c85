import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { defineStyles } from "~/theme/defineStyles";

function fitSize(layout, aspectRatio, margin) {
  const width = layout.width - 2 * margin;
  const height = layout.height - 2 * margin;
  if (!aspectRatio) return { width, height };
  const fittedWidth = Math.min(width, height * aspectRatio);
  return { width: fittedWidth, height: fittedWidth / aspectRatio };
}

/**
 * A dark area that fills the screen, for a camera preview or an image with gestures.
 * @param {(size: {width: number, height: number}) => import("react").ReactNode} props.children
 *   receives the largest size of `aspectRatio` that fits inside `margin`
 */
export function ImageStage({ aspectRatio, margin = 0, children }) {
  const styles = useStyles();
  const [layout, setLayout] = useState(null);
  return (
    <GestureHandlerRootView
      style={styles.stage}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      {layout?.width > 0 && children(fitSize(layout, aspectRatio, margin))}
    </GestureHandlerRootView>
  );
}

const useStyles = defineStyles(({ tones }) => ({
  stage: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: tones.stage.background,
    overflow: "hidden",
  },
}));
