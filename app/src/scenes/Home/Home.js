import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ActionButton } from "~/components/ActionButton";
import { AssistanceButton } from "~/containers/AssistanceButton";
import { LatestAlerts } from "~/containers/LatestAlerts";
import { LocationNotice } from "~/containers/LocationNotice";
import { NotificationNotice } from "~/containers/NotificationNotice";
import { RollCallPrompt } from "~/containers/RollCallPrompt";
import { SecureTripButton } from "~/containers/SecureTripButton";
import { useCurrentCountry } from "~/hooks/useCurrentCountry";
import { useServices } from "~/hooks/useServices";
import { Screen } from "~/layout/Screen";
import { CountryHeader } from "./CountryHeader";
import { TravelCard } from "./TravelCard";

const isUndetermined = (state) => state.permission?.status === "undetermined";

export function Home() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { country, basis, chooseCountry } = useCurrentCountry();
  const { position, notifications } = useServices();
  const hasLocationNotice =
    useStore(position.store, isUndetermined) || !country;
  // One permission notice at a time, so that the alerts stay in view.
  const hasNotificationNotice =
    useStore(notifications.store, isUndetermined) && !hasLocationNotice;

  return (
    <Screen title={t("common.appName")}>
      <RollCallPrompt />
      <CountryHeader
        country={country}
        basis={basis}
        onChooseCountry={chooseCountry}
      />
      <AssistanceButton />
      <ActionButton
        tone="report"
        icon="alert"
        title={t("home.report")}
        subtitle={t("home.reportHint")}
        onPress={() => navigation.navigate("ReportRisk")}
      />
      <SecureTripButton />
      {hasLocationNotice && <LocationNotice message={t("home.locationHint")} />}
      {hasNotificationNotice && (
        <NotificationNotice message={t("home.notificationHint")} />
      )}
      {country && <LatestAlerts country={country} />}
      <TravelCard country={country} />
    </Screen>
  );
}
