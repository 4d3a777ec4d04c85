import { useTranslation } from "react-i18next";
import { Button } from "~/components/Button";
import { Row } from "~/components/Row";
import { useServices } from "~/hooks/useServices";
import { useFormat } from "~/i18n/useFormat";
import { BubbleLabel } from "./Bubble";

export function MessageRejection({ outboxItem: { id, errorCode } }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const { outbox } = useServices();
  return (
    <>
      <BubbleLabel icon="alert-circle" color="error">
        {t("assistance.delivery.rejected")} {formatError({ code: errorCode })}
      </BubbleLabel>
      <Row>
        <Button
          variant="text"
          label={t("common.retry")}
          onPress={() => outbox.retry([id])}
        />
      </Row>
    </>
  );
}
