import { formatPhone } from "@portolan/rules/accounts.js";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { useServices } from "./useServices";

/** Actions that hand over to the device, each saying so when it fails. */
export function useDeviceActions() {
  const { t } = useTranslation();
  const {
    platform: { links },
    feedback,
  } = useServices();

  return {
    dialNumber: (number) =>
      links
        .openUrl(`tel:${number.replace(/[^\d+]/g, "")}`)
        .catch(() =>
          feedback.showMessage(
            t("common.dialFailed", { number: formatPhone(number) }),
          ),
        ),

    openUrl: (url) =>
      links
        .openUrl(url)
        .catch(() => feedback.showMessage(t("common.linkFailed"))),

    async copyText(text) {
      const isCopied = await setStringAsync(text);
      feedback.showMessage(t(isCopied ? "common.copied" : "common.copyFailed"));
    },
  };
}
