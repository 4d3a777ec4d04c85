import { Image, StyleSheet, View } from "react-native";
import { Icon } from "~/components/Icon";
import { GUIDE_ASPECT_RATIO } from "~/documents/cropRectangle";
import { defineStyles } from "~/theme/defineStyles";
import { useImageUri } from "./useImageUri";

/** A document's image in a card-shaped frame, or `icon` while there is none. */
export function DocumentImage({
  name,
  base64,
  icon = "image-outline",
  resizeMode = "cover",
  style,
}) {
  const styles = useStyles();
  const { data: uri, isError } = useImageUri({ name, base64 });
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri ? (
        <Image
          testID="document-image"
          source={{ uri }}
          resizeMode={resizeMode}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={isError ? "image-broken-variant" : icon}
          size={32}
          color="link"
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  frame: {
    aspectRatio: GUIDE_ASPECT_RATIO,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 8,
    backgroundColor: colors.selected,
    overflow: "hidden",
  },
}));
