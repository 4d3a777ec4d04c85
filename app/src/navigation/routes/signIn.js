import { ForgotPassword } from "~/scenes/Passwords/ForgotPassword";
import { SetPassword } from "~/scenes/Passwords/SetPassword";
import { SignIn } from "~/scenes/SignIn/SignIn";

/** These scenes, and all that they import, are in the browser's first download. */
export const signInRoutes = [
  {
    name: "SignIn",
    path: "sign-in",
    roles: ["anonymous"],
    getComponent: () => SignIn,
  },
  {
    name: "ForgotPassword",
    path: "forgot-password",
    roles: ["anonymous"],
    getComponent: () => ForgotPassword,
  },
  {
    name: "SetPassword",
    path: "set-password",
    roles: ["anonymous"],
    getComponent: () => SetPassword,
  },
];
