import { ApiError } from "../http/ApiError.js";
import { findMessage } from "./messageQueries.js";

/**
 * Returns the message that `sender` already stored as `messageId`, or null.
 * Throws 404 when the id is another sender's.
 */
export async function findRepeatedMessage(db, sender, messageId) {
  const message = await findMessage(db, messageId);
  if (message && message.senderId !== sender.id) {
    throw new ApiError("not_found", "Message not found");
  }
  return message;
}
