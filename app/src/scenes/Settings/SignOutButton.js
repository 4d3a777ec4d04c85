import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { Card } from "~/components/Card";
import { Dialog } from "~/components/Dialog";
import { Notice } from "~/components/Notice";
import { SwitchRow } from "~/components/SwitchRow";
import { Text } from "~/components/Text";
import { useAction } from "~/hooks/useAction";
import { useDocuments } from "~/hooks/useDocuments";
import { useOutboxSummary } from "~/hooks/useOutboxSummary";
import { useServices } from "~/hooks/useServices";
import { useTracking } from "~/hooks/useTracking";

function TrackingNotice() {
  const { t } = useTranslation();
  const { activeSession } = useTracking();
  if (!activeSession) return null;
  return (
    <Notice
      icon="shield-off-outline"
      message={t("settings.signOut.tracking")}
    />
  );
}

function UnsentNotice() {
  const { t } = useTranslation();
  const { countByKind } = useOutboxSummary();
  const counts = Object.entries(countByKind).map(([kind, count]) =>
    t(`outbox.count.${kind}`, { count }),
  );
  if (counts.length === 0) return null;
  return (
    <Notice
      icon="tray-arrow-up"
      title={t("settings.signOut.unsentTitle", { items: counts.join(", ") })}
      message={t("settings.signOut.unsentMessage")}
    />
  );
}

function SignOutDialog({ onDismiss }) {
  const { t } = useTranslation();
  const services = useServices();
  const { documents, unreadableIds } = useDocuments();
  const [shouldEraseDocuments, setShouldEraseDocuments] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  const signOut = useAction(
    async () => {
      if (shouldEraseDocuments) await services.documents.removeAll();
      await services.session.signOut();
    },
    () => setHasFailed(true),
  );

  return (
    <Dialog
      title={t("settings.signOut.title")}
      actions={
        <Button
          isCompact
          isDestructive
          label={t("settings.signOut.label")}
          isBusy={signOut.isBusy}
          onPress={signOut.run}
        />
      }
      onDismiss={onDismiss}
    >
      <Text>{t("settings.signOut.message")}</Text>
      {services.tracker && <TrackingNotice />}
      <UnsentNotice />
      {documents.length + unreadableIds.length > 0 && (
        <Card>
          <SwitchRow
            title={t("settings.signOut.erase")}
            subtitle={t("settings.signOut.eraseHint")}
            value={shouldEraseDocuments}
            onChange={setShouldEraseDocuments}
          />
        </Card>
      )}
      {hasFailed && (
        <Notice tone="error" message={t("common.errors.internal")} />
      )}
    </Dialog>
  );
}

export function SignOutButton() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        isDestructive
        variant="outlined"
        icon="logout"
        label={t("settings.signOut.label")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <SignOutDialog onDismiss={() => setIsConfirming(false)} />
      )}
    </>
  );
}
