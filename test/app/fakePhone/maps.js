import { useImperativeHandle } from "react";
import { View } from "react-native";

export const animateToRegion = jest.fn();
export const recordMarkerRender = jest.fn();

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion }));
  return <View testID="native-map" {...props} />;
}

export function Marker({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ redraw() {} }));
  recordMarkerRender(props.accessibilityLabel);
  return <View testID="native-marker" {...props} />;
}

export const Circle = View;
export const Polyline = (props) => <View testID="native-line" {...props} />;
