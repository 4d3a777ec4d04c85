import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { ErrorBoundary } from "react-error-boundary";
import { I18nextProvider, useTranslation } from "react-i18next";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ServicesContext } from "~/hooks/useServices";
import { FailureScreen } from "~/layout/FailureScreen";
import { ConfirmationDialog } from "~/layout/ConfirmationDialog";
import { SessionGate } from "~/navigation/SessionGate";
import { ThemeProvider } from "~/theme/ThemeProvider";

function RenderFailure({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <FailureScreen
      icon="alert-circle-outline"
      title={t("common.failure.title")}
      message={t("common.failure.message")}
      onRetry={resetErrorBoundary}
    />
  );
}

export function App({ services, Frame }) {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <QueryClientProvider client={services.serverCache.queryClient}>
          <SafeAreaProvider>
            <ThemeProvider>
              <Frame>
                <StatusBar style="light" />
                <ErrorBoundary FallbackComponent={RenderFailure}>
                  <SessionGate />
                </ErrorBoundary>
                <ConfirmationDialog />
              </Frame>
            </ThemeProvider>
          </SafeAreaProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
