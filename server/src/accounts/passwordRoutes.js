import { ROLES } from "@portolan/rules/accounts.js";
import {
  changePasswordSchema,
  forgotPasswordSchema,
  setPasswordSchema,
} from "@portolan/rules/schemas/accounts.js";
import { createFieldError } from "../http/ApiError.js";
import { parseInput } from "../http/parseInput.js";
import { createThrottle } from "../http/rateLimits.js";
import { revokeDevices } from "./deviceQueries.js";
import { passwordChangedMail, passwordResetMail } from "./passwordMails.js";
import {
  consumePasswordCode,
  deletePasswordCodes,
  updatePasswordHash,
} from "./passwordQueries.js";
import { findCredentials } from "./queries.js";
import { hashPassword, hashSecret, verifyPassword } from "./secrets.js";
import {
  FAILED_CODE_LIMIT,
  FAILED_SIGN_IN_LIMIT,
  getThrottleKey,
  RESET_REQUEST_LIMIT,
} from "./throttleLimits.js";

export function addPasswordRoutes({ router, access, db, clock, mail }) {
  const signInThrottle = createThrottle(db, FAILED_SIGN_IN_LIMIT);
  const codeThrottle = createThrottle(db, FAILED_CODE_LIMIT);
  const resetRequestThrottle = createThrottle(db, RESET_REQUEST_LIMIT);

  async function replacePassword(tx, { userId, password, keptDeviceId }) {
    await updatePasswordHash(tx, userId, await hashPassword(password));
    await deletePasswordCodes(tx, [userId]);
    await revokeDevices(tx, [userId], clock.now(), keptDeviceId);
    await access.applyUserChanges(tx, [userId]);
  }

  router.post("/auth/forgot-password", async (req, res) => {
    const { email } = parseInput(forgotPasswordSchema, req.body);
    // Per email alone, so that nobody can flood a mailbox. Its owner is not
    // locked out: the last code sent outlasts the throttle's window.
    await resetRequestThrottle.consume(email);
    const credentials = await findCredentials(db, email);
    // The same statements run with or without an account.
    await mail.enqueue(
      db,
      passwordResetMail,
      credentials ? [credentials.id] : [],
    );
    res.json({ accepted: true });
  });

  router.post("/auth/set-password", async (req, res) => {
    const { email, code, password } = parseInput(setPasswordSchema, req.body);
    const throttleKey = getThrottleKey(email, req.ip);
    await codeThrottle.consume(throttleKey);
    await db.transaction(async (tx) => {
      const consumed = await consumePasswordCode(
        tx,
        { email, codeHash: hashSecret(code) },
        clock.now(),
      );
      if (!consumed) throw createFieldError("code", "Unknown, used or expired");
      await replacePassword(tx, { userId: consumed.userId, password });
      if (consumed.purpose === "reset") {
        await mail.enqueue(tx, passwordChangedMail, [consumed.userId]);
      }
    });
    await codeThrottle.reset(throttleKey);
    // Guesses at the forgotten password must not block the new one.
    await signInThrottle.reset(throttleKey);
    res.json({ changed: true });
  });

  router.post("/me/password", access.allowRoles(...ROLES), async (req, res) => {
    const { id: userId, email } = req.user;
    const { currentPassword, password } = parseInput(
      changePasswordSchema,
      req.body,
    );
    const throttleKey = getThrottleKey(email, req.ip);
    await signInThrottle.consume(throttleKey);
    const credentials = await findCredentials(db, email);
    if (!(await verifyPassword(credentials?.passwordHash, currentPassword))) {
      // 400 rather than 401, which the app takes as the end of its session.
      throw createFieldError("currentPassword", "Incorrect password");
    }
    await signInThrottle.reset(throttleKey);
    await db.transaction(async (tx) => {
      await replacePassword(tx, {
        userId,
        password,
        keptDeviceId: req.deviceId,
      });
      await mail.enqueue(tx, passwordChangedMail, [userId]);
    });
    res.json({ changed: true });
  });
}
