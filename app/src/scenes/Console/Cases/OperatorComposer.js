import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "~/components/Chip";
import { Composer } from "~/containers/Conversation/Composer";
import { useIdempotentWrite } from "~/hooks/useIdempotentWrite";
import { useIsWide } from "~/hooks/useIsWide";
import { useServices } from "~/hooks/useServices";
import { defineStyles } from "~/theme/defineStyles";
import { MAX_BAR_FONT_SCALE } from "~/theme/metrics";
import { useCaseRequest } from "./useCaseRequest";

/** Writes a reply or an internal note. Each has its own draft, so a note is never sent by mistake. */
export function OperatorComposer({ assistCase: { id, status, traveller } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const { clock } = useServices();
  const postToCase = useCaseRequest(id);
  const [isNoteSelected, setIsNoteSelected] = useState(false);
  const isClosed = status === "closed";
  const isNote = isNoteSelected || isClosed;
  const resource = isNote ? "notes" : "messages";
  const postText = useIdempotentWrite((body) =>
    postToCase(resource, { ...body, sentAt: clock.now().toISOString() }),
  );

  async function sendText(text) {
    const stored = await postText({ text });
    return stored !== null;
  }

  const modeProps = isNote
    ? {
        label: t("assistance.note.label"),
        hint: t(`assistance.note.${isClosed ? "closedHint" : "hint"}`),
        boxStyle: styles.noteBox,
        sendButton: {
          icon: "plus",
          tone: "report",
          label: t("assistance.note.add"),
        },
      }
    : {
        label: t(`assistance.desk.${isWide ? "replyTo" : "reply"}`, {
          name: traveller.displayName,
        }),
      };

  return (
    <View style={styles.footer}>
      <Composer
        draftKey={`caseDraft:${id}:${resource}`}
        leading={
          !isClosed && (
            <Chip
              label={t("assistance.note.toggle")}
              icon={isWide ? "lock-outline" : undefined}
              tone="report"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              isSelected={isNote}
              onPress={() => setIsNoteSelected(!isNote)}
            />
          )
        }
        onSend={sendText}
        {...modeProps}
      />
    </View>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  footer: {
    paddingHorizontal: 16,
    paddingVertical: 12,
    backgroundColor: colors.card,
    borderTopColor: colors.hairline,
    borderTopWidth: 1,
  },
  noteBox: {
    backgroundColor: tones.warning.background,
    borderColor: tones.warning.text,
  },
}));
