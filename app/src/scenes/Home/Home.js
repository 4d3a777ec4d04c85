import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ActionButton } from "~/components/ActionButton";
import { LocationNotice } from "~/containers/LocationNotice";
import { NotificationNotice } from "~/containers/NotificationNotice";
import { useCurrentCountry } from "~/hooks/useCurrentCountry";
import { useServices } from "~/hooks/useServices";
import { Screen } from "~/layout/Screen";
import { AssistanceButton } from "./AssistanceButton";
import { CountryHeader } from "./CountryHeader";
import { LatestAlerts } from "./LatestAlerts";
import { RollCallPrompt } from "./RollCallPrompt";
import { SecureTripButton } from "./SecureTripButton";
import { TravelCard } from "./TravelCard";

const isUndetermined = (state) => state.permission?.status === "undetermined";

// Memoised, since useCurrentCountry renders far more often than its result changes.
const HomeContent = memo(function HomeContent({
  country,
  basis,
  chooseCountry,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
        title={t("reports.form.title")}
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
});

export function Home() {
  const currentCountry = useCurrentCountry();
  return <HomeContent {...currentCountry} />;
}
