import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "~/components/Button";
import { Card } from "~/components/Card";
import { ListRow } from "~/components/ListRow";
import { Logo } from "~/components/Logo";
import { Text } from "~/components/Text";
import { Column } from "~/layout/Column";
import { defineStyles } from "~/theme/defineStyles";
import { SignInForm } from "./SignInForm";
import { useSignInForm } from "./useSignInForm";

export function SignIn() {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const otherLanguage = i18n.language === "fr" ? "en" : "fr";
  const form = useSignInForm();

  const openWithEmail = (routeName) =>
    navigation.navigate(routeName, { email: form.getValues("email") });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView
        role="main"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <View style={styles.hero}>
          <Logo size={72} />
          <Text
            variant="display"
            role="heading"

            style={styles.heroText}
          >
            {t("common.appName")}
          </Text>
          <Text style={styles.heroText}>{t("signIn.tagline")}</Text>
        </View>
        <Column style={styles.content}>
          <SignInForm
            form={form}
            onForgotPassword={() => openWithEmail("ForgotPassword")}
          />
          <Card>
            <ListRow
              icon="phone-alert"
              title={t("assistance.card.title")}
              subtitle={t("signIn.emergencyCardHint")}
              onPress={() => navigation.navigate("EmergencyCard")}
            />
            <ListRow
              icon="email-open-outline"
              title={t("signIn.haveCode")}
              subtitle={t("signIn.haveCodeHint")}
              onPress={() => openWithEmail("SetPassword")}
            />
          </Card>
          <Button
            variant="text"
            icon="web"
            label={t(`common.languages.${otherLanguage}`)}
            style={styles.language}
            onPress={() => i18n.changeLanguage(otherLanguage)}
          />
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  statusBar: { backgroundColor: tones.header.background },
  hero: {
    alignItems: "center",
    gap: 4,
    paddingTop: 32,
    paddingHorizontal: 24,
    paddingBottom: 56,
    backgroundColor: tones.header.background,
  },
  heroText: { color: tones.header.text, textAlign: "center" },
  content: { maxWidth: 440, gap: 12, marginTop: -48, padding: 16 },
  language: { alignSelf: "center" },
}));
