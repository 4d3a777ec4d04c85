import { StyleSheet, View } from "react-native";
import { Button } from "~/components/Button";
import { Card } from "~/components/Card";
import { IconTile } from "~/components/IconTile";
import { SubmitButton } from "~/components/SubmitButton";
import { Text } from "~/components/Text";
import { useIsLargeText } from "~/components/useIsLargeText";
import { Screen } from "~/layout/Screen";

/**
 * The frame of the password forms; `children` are the fields.
 * @param {{label: string, onPress: () => void}} [props.link] shown under the button
 */
export function PasswordScreen({
  title,
  icon,
  introduction,
  submitLabel,
  link,
  form,
  children,
}) {
  const isLargeText = useIsLargeText();
  return (
    <Screen title={title}>
      <Card isPadded style={styles.card}>
        <View style={styles.introduction}>
          {!isLargeText && <IconTile icon={icon} />}
          <Text style={styles.introductionText}>{introduction}</Text>
        </View>
        {children}
        <SubmitButton form={form} label={submitLabel} />
        {link && <Button variant="text" {...link} />}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { width: "100%", maxWidth: 440, alignSelf: "center" },
  introduction: { flexDirection: "row", gap: 12, marginBottom: 4 },
  introductionText: { flex: 1 },
});
