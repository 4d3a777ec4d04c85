import { SignIn } from "~/scenes/SignIn/SignIn";

export const signInRoutes = [
  { name: "SignIn", path: "sign-in", roles: ["anonymous"], component: SignIn },
];
