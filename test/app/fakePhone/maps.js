import { useImperativeHandle } from "react";
import { View } from "react-native";

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion() {} }));
  return <View testID="native-map" {...props} />;
}

export function Marker({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ redraw() {} }));
  return <View testID="native-marker" {...props} />;
}

export const Circle = View;
export const Polyline = View;
