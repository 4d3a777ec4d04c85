import { formatPhone } from "@portolan/rules/accounts.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "~/components/ActionButton";
import { Field } from "~/components/Field";
import { CountrySelect } from "~/containers/CountrySelect";
import { OwnPosition } from "~/containers/OwnPosition";
import { SavedPlaces } from "~/containers/SavedPlaces";
import { useAssistancePhone } from "~/hooks/useAssistancePhone";
import { useCurrentCountry } from "~/hooks/useCurrentCountry";
import { useDeviceActions } from "~/hooks/useDeviceActions";
import { usePosition } from "~/hooks/usePosition";
import { useServices } from "~/hooks/useServices";
import { Screen } from "~/layout/Screen";
import { formatEmergencySms } from "./formatEmergencySms";
import { LocalNumbers } from "./LocalNumbers";

function SmsButton() {
  const { t, i18n } = useTranslation();
  const { platform, clock, feedback } = useServices();
  const { position } = usePosition();

  const composeSms = () =>
    platform.links
      .composeSms(formatEmergencySms(i18n, position, clock.now()))
      .catch(() => feedback.showMessage(t("assistance.sms.unavailable")));

  return (
    <ActionButton
      tone="message"
      icon="message-alert"
      title={t(`assistance.sms.${position ? "title" : "titleWithoutPosition"}`)}
      subtitle={t("assistance.sms.hint")}
      onPress={composeSms}
    />
  );
}

/** Works offline, signed out and on any plan. It sends nothing to the server. */
export function EmergencyCard() {
  const { t } = useTranslation();
  const { dialNumber } = useDeviceActions();
  const assistancePhone = useAssistancePhone();
  const currentCountry = useCurrentCountry().country;
  const [selectedCountry, setSelectedCountry] = useState(null);
  const country = selectedCountry ?? currentCountry;

  return (
    <Screen title={t("assistance.card.title")}>
      <Field label={t("common.country")}>
        <CountrySelect
          label={t("common.country")}
          value={country}
          onChange={setSelectedCountry}
        />
      </Field>
      <LocalNumbers country={country} />
      {assistancePhone && (
        <ActionButton
          tone="primary"
          icon="lifebuoy"
          title={t("assistance.contact.call")}
          subtitle={formatPhone(assistancePhone)}
          onPress={() => dialNumber(assistancePhone)}
        />
      )}
      <SmsButton />
      <OwnPosition deniedMessage={t("assistance.card.noLocation")} />
      <SavedPlaces />
    </Screen>
  );
}
