import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge } from "~/components/Badge";
import { Button } from "~/components/Button";
import { Card } from "~/components/Card";
import { EmptyState } from "~/components/EmptyState";
import { ListRow } from "~/components/ListRow";
import { SectionTitle } from "~/components/SectionTitle";
import { useAnnouncement } from "~/components/useAnnouncement";
import { useSettingsAction } from "~/hooks/useSettingsAction";
import { Screen } from "~/layout/Screen";
import { DeviceAdvice } from "./DeviceAdvice";
import { usePermissionSteps } from "./usePermissionSteps";

/** What to explain now, and the settings page to offer in place of a prompt. */
function getExplanation(device, step) {
  if (!device.isLocationEnabled) {
    return {
      key: "locationOff",
      icon: "map-marker-off-outline",
      settingsPage: "location",
    };
  }
  if (!step) return { key: "ready", icon: "shield-check-outline" };
  return step.needsSettings
    ? { key: `${step.name}.denied`, icon: step.icon, settingsPage: "app" }
    : { key: `${step.name}.request`, icon: step.icon };
}

function StepBadge({ step }) {
  const { t } = useTranslation();
  return step.isGranted ? (
    <Badge
      tone="success"
      icon="check"
      label={t("tracking.permissions.granted")}
    />
  ) : (
    <Badge
      label={t(
        step.isOptional ? "common.optional" : "tracking.permissions.required",
      )}
    />
  );
}

/** Explains and asks for one permission at a time, then offers `startButton`. */
export function PermissionSteps({ device, startButton, onBack }) {
  const { t } = useTranslation();
  const getSettingsAction = useSettingsAction();
  const { steps, currentStep, request, skipOptionalStep } =
    usePermissionSteps(device);
  const { key, icon, settingsPage } = getExplanation(device, currentStep);
  const isReady = key === "ready";
  const title = t(`tracking.permissions.${key}.title`);
  useAnnouncement(title);

  const stepButtons = (
    <>
      {settingsPage ? (
        <Button {...getSettingsAction(settingsPage)} />
      ) : (
        <Button
          label={t("tracking.permissions.continue")}
          isBusy={request.isBusy}
          onPress={request.run}
        />
      )}
      {device.isLocationEnabled && currentStep?.isOptional && (
        <Button
          variant="text"
          label={t("tracking.permissions.skip")}
          onPress={skipOptionalStep}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t("tracking.title")}
      footer={isReady ? startButton : stepButtons}
      onBack={onBack}
    >
      <View aria-live="polite" style={styles.explanation}>
        <EmptyState
          icon={icon}
          title={title}
          message={t(`tracking.permissions.${key}.message`)}
        />
      </View>
      {isReady && <DeviceAdvice device={device} />}
      {currentStep && (
        <SectionTitle
          title={t("tracking.permissions.progress", {
            step: steps.indexOf(currentStep) + 1,
            stepCount: steps.length,
          })}
        />
      )}
      <Card>
        {steps.map((step) => (
          <ListRow
            key={step.name}
            icon={step.icon}
            title={t(`tracking.permissions.${step.name}.label`)}
            isSelected={step === currentStep}
            badges={<StepBadge step={step} />}
          />
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ explanation: { flexGrow: 1 } });
