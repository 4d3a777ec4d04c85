import { memo } from "react";
import { Card } from "~/components/Card";
import { SafeMarkdown } from "~/components/SafeMarkdown";
import { Text } from "~/components/Text";
import { useDeviceActions } from "~/hooks/useDeviceActions";

/** One language of a sheet. Memoised, since each render of Markdown remounts its nodes. */
export const SheetText = memo(function SheetText({ title, bodyMarkdown }) {
  const { openUrl } = useDeviceActions();
  return (
    <Card isPadded testID="sheet-text">
      {Boolean(title) && (
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      <SafeMarkdown markdown={bodyMarkdown} onLinkPress={openUrl} />
    </Card>
  );
});
