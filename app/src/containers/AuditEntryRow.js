import { getCountryName } from "@portolan/rules/countries/names.js";
import { useTranslation } from "react-i18next";
import { IconTile } from "~/components/IconTile";
import { ListRow } from "~/components/ListRow";
import { Text } from "~/components/Text";
import { useChangeFormat } from "~/hooks/useChangeFormat";
import { useFormat } from "~/i18n/useFormat";

const ICON_BY_ACTION = {
  "member.added": "account-plus-outline",
  "member.updated": "account-edit-outline",
  "member.reinvited": "email-fast-outline",
  "member.signedOut": "logout",
  "member.erased": "account-remove-outline",
  "organisation.updated": "office-building-outline",
  "alert.published": "bell-plus-outline",
  "alert.updated": "bell-cog-outline",
  "alert.withdrawn": "bell-off-outline",
  "session.ended": "map-marker-off-outline",
  "sheet.added": "book-plus-outline",
  "sheet.updated": "book-edit-outline",
  "sheet.deleted": "book-remove-outline",
  "sheet.hidden": "eye-off-outline",
  "sheet.shown": "eye-outline",
  "place.added": "map-marker-plus-outline",
  "place.updated": "map-marker-outline",
  "place.deleted": "map-marker-remove-outline",
  "emergencyNumbers.updated": "phone-alert-outline",
  "emergencyNumbers.reset": "phone-refresh-outline",
};

/** One entry of the organisation's log: what changed, who did it and when. */
export function AuditEntryRow({ entry }) {
  const { t, i18n } = useTranslation();
  const { formatDateTime } = useFormat();
  const formatChange = useChangeFormat();
  const { action, details, isHostCommand } = entry;

  const erasedName = t("organisation.log.erasedMember");
  const actorName = isHostCommand
    ? t("organisation.log.host")
    : (entry.actorName ?? erasedName);
  const subject = [
    details.country && getCountryName(details.country, i18n.language),
    details.title,
    details.numbers?.join(", "),
  ];
  const detailLines = [
    details.role && t(`members.roles.${details.role}`),
    subject.filter(Boolean).join(" · "),
    ...(details.changes ?? []).map(formatChange),
  ].filter(Boolean);

  return (
    <ListRow
      leading={<IconTile icon={ICON_BY_ACTION[action]} tone="neutral" />}
      title={t(`organisation.log.actions.${action}`, {
        name: entry.memberName ?? erasedName,
      })}
    >
      {detailLines.map((line) => (
        <Text key={line} variant="caption" color="text">
          {line}
        </Text>
      ))}
      <Text variant="caption">
        {t("organisation.log.byline", {
          name: actorName,
          time: formatDateTime(entry.recordedAt),
        })}
      </Text>
    </ListRow>
  );
}
