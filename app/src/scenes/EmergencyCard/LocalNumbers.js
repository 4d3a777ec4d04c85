import { formatPhone } from "@portolan/rules/accounts.js";
import { useTranslation } from "react-i18next";
import { ActionButton } from "~/components/ActionButton";
import { Card } from "~/components/Card";
import { ListRow } from "~/components/ListRow";
import { Notice } from "~/components/Notice";
import { Text } from "~/components/Text";
import { useDeviceActions } from "~/hooks/useDeviceActions";
import { useEmergencyNumbers } from "~/hooks/useEmergencyNumbers";
import { useFormat } from "~/i18n/useFormat";

/** A country's emergency numbers, the main one largest, with their source. */
export function LocalNumbers({ country }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { dialNumber } = useDeviceActions();
  const { numbers, source } = useEmergencyNumbers(country);
  const [mainNumber, ...otherNumbers] = numbers;

  if (!mainNumber) {
    const messageKey = country ? "noNumbers" : "chooseCountry";
    return <Notice tone="info" message={t(`assistance.card.${messageKey}`)} />;
  }

  const toCallProps = ({ number, service }) => ({
    icon: "phone",
    title: t("common.callNumber", { number: formatPhone(number) }),
    subtitle: t(
      service
        ? `sheets.services.${service}`
        : "assistance.card.emergencyNumber",
    ),
    onPress: () => dialNumber(number),
  });

  return (
    <>
      <ActionButton tone="assistance" {...toCallProps(mainNumber)} />
      {otherNumbers.length > 0 && (
        <Card>
          {otherNumbers.map((entry) => (
            <ListRow
              key={`${entry.service}/${entry.number}`}
              trailing={null}
              {...toCallProps(entry)}
            />
          ))}
        </Card>
      )}
      <Text variant="caption">
        {t("common.source", {
          name: source.name,
          date: formatDate(source.date),
        })}
      </Text>
    </>
  );
}
