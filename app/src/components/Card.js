import { Children, Fragment } from "react";
import { View } from "react-native";
import { Divider } from "react-native-paper";
import { defineStyles } from "~/theme/defineStyles";
import { RADIUS } from "~/theme/metrics";

/**
 * A card. Its children are rows with a hairline between them, unless `isPadded`.
 * @param {boolean} [props.isPadded] free content, with padding and gaps
 */
export function Card({ isPadded, style, children, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, isPadded && styles.padded, style]} {...props}>
      {isPadded
        ? children
        : Children.toArray(children).map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
  padded: { padding: 16, gap: 12 },
}));
