/** One line about a case for a list: its outcome, else its last message. */
export const formatCasePreview = (t, { outcome, lastMessage }) =>
  outcome ?? lastMessage.text ?? t(`assistance.kinds.${lastMessage.kind}`);
