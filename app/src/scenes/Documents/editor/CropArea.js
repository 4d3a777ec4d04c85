import { Image, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { moveEdges, moveRectangle } from "~/documents/cropRectangle";
import { defineStyles } from "~/theme/defineStyles";
import { TOUCH_SIZE } from "~/theme/metrics";
import { RectangleOverlay } from "./RectangleOverlay";

const CORNERS = [
  ["left", "top"],
  ["right", "top"],
  ["left", "bottom"],
  ["right", "bottom"],
];

/** The room around the image that its corner handles need. */
export const HANDLE_MARGIN = TOUCH_SIZE / 2;

/** An image of `size` under a rectangle that is dragged whole or by its corners. */
export function CropArea({ uri, size, rectangle, setRectangle }) {
  const styles = useStyles();

  const createDrag = (applyOffset) =>
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onChange(({ changeX, changeY }) => {
        const offset = { x: changeX / size.width, y: changeY / size.height };
        setRectangle((current) => applyOffset(current, offset));
      });

  return (
    <View style={styles.area}>
      <GestureDetector gesture={createDrag(moveRectangle)}>
        <View style={size}>
          <Image aria-hidden source={{ uri }} style={size} />
          <RectangleOverlay rectangle={rectangle} size={size} />
        </View>
      </GestureDetector>
      {CORNERS.map((edges) => (
        <GestureDetector
          key={edges.join()}
          gesture={createDrag((current, offset) =>
            moveEdges(current, edges, offset),
          )}
        >
          <View
            testID={`crop-handle-${edges.join("-")}`}
            style={[
              styles.handle,
              {
                left: rectangle[edges[0]] * size.width,
                top: rectangle[edges[1]] * size.height,
              },
            ]}
          >
            <View style={styles.knob} />
          </View>
        </GestureDetector>
      ))}
    </View>
  );
}

const useStyles = defineStyles(({ tones }) => ({
  // Android sends no touch to the part of a child that is outside its parent.
  area: { padding: HANDLE_MARGIN },
  handle: {
    position: "absolute",
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  knob: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 3,
    borderColor: tones.header.text,
    backgroundColor: tones.header.background,
  },
}));
