import { ROLES } from "@portolan/rules/accounts.js";
import {
  loginSchema,
  profileSchema,
  refreshSchema,
} from "@portolan/rules/schemas/accounts.js";
import { parseInput } from "../http/parseInput.js";
import { createSignIn } from "./createSignIn.js";
import { revokeDevice } from "./deviceQueries.js";
import {
  findUser,
  lockUser,
  releasePushToken,
  updateProfile,
} from "./queries.js";

export function addAccountRoutes(context) {
  const { router, access, db, clock } = context;
  const { signInWithPassword, renewToken } = createSignIn(context);
  const allowSignedIn = access.allowRoles(...ROLES);

  router.post("/auth/login", async (req, res) => {
    const login = parseInput(loginSchema, req.body);
    res.json(await signInWithPassword(login, req.ip));
  });

  router.post("/auth/refresh", async (req, res) => {
    const { refreshToken } = parseInput(refreshSchema, req.body);
    res.json(await renewToken(refreshToken));
  });

  router.post("/auth/logout", allowSignedIn, async (req, res) => {
    await db.transaction(async (tx) => {
      // Otherwise a session that is being started would outlive its device.
      await lockUser(tx, req.user.id);
      await revokeDevice(tx, req.deviceId, clock.now());
      await access.applyUserChanges(tx, [req.user.id]);
    });
    res.json({ revoked: true });
  });

  router.get("/me", allowSignedIn, (req, res) => res.json(req.user));

  router.patch("/me", allowSignedIn, async (req, res) => {
    const changes = parseInput(profileSchema, req.body);
    const userId = req.user.id;
    const user = await db.transaction(async (tx) => {
      // A phone's previous user keeps its token when their logout never arrived.
      const previousUserIds = changes.pushToken
        ? await releasePushToken(tx, changes.pushToken, userId)
        : [];
      await updateProfile(tx, { userId, deviceId: req.deviceId }, changes);
      await access.applyUserChanges(tx, [userId, ...previousUserIds]);
      return findUser(tx, userId);
    });
    res.json(user);
  });
}
