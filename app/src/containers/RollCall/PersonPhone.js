import { formatPhone } from "@portolan/rules/accounts.js";
import { useTranslation } from "react-i18next";
import { IconButton } from "~/components/IconButton";
import { Text } from "~/components/Text";
import { useDeviceActions } from "~/hooks/useDeviceActions";

export function PhoneCaption({ person: { phone } }) {
  const { t } = useTranslation();
  return (
    <Text selectable variant="caption">
      {phone ? formatPhone(phone) : t("rollCalls.people.noPhone")}
    </Text>
  );
}

export function CallPersonButton({ person: { displayName, phone } }) {
  const { t } = useTranslation();
  const { dialNumber } = useDeviceActions();
  if (!phone) return null;
  return (
    <IconButton
      icon="phone"
      color="link"
      label={t("rollCalls.people.call", { name: displayName })}
      onPress={() => dialNumber(phone)}
    />
  );
}
