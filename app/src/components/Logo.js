import { Image } from "react-native";
import mark from "../../assets/mark.png";

/** The white compass mark, for the brand's blue. */
export function Logo({ size }) {
  return (
    <Image aria-hidden source={mark} style={{ width: size, height: size }} />
  );
}
