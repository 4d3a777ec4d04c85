import "../fakePhone/mockNativeModules";
import "./mockSceneModules";
import { ROLES } from "@portolan/rules/accounts.js";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { AppRegistry, Linking } from "react-native";
import { App } from "~/App";
import { getRoleRoutes } from "~/navigation/routes";
import { resetPhone } from "../fakePhone/phoneState";
import { connectSampleServer } from "./connectSampleServer";
import { listScenePaths } from "./listScenePaths";

const WAIT = { timeout: 30_000 };

let server;
let Root;
let services;

beforeAll(async () => {
  server = await connectSampleServer();
  resetPhone();
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  require("../../../app/index.js");
  Root = registerComponent.mock.calls[0][1]();
});

afterEach(() => act(() => services.session.signOut()));
afterAll(() => server.stop());

/** A browser shows such text; a phone crashes on it. */
function listTextOutsideText(node) {
  if (typeof node === "string") return [node];
  return node.type === "Text"
    ? []
    : (node.children ?? []).flatMap(listTextOutsideText);
}

const waitUntilFocused = ({ getComponent }) =>
  waitFor(
    () =>
      expect(
        screen.UNSAFE_getByType(getComponent()).props.navigation.isFocused(),
      ).toBe(true),
    WAIT,
  );

async function openScene({ serverCache }, route, path) {
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  await act(async () => handleUrl({ url: `portolan://app/${path}` }));
  await waitUntilFocused(route);
  await waitFor(
    () => expect(serverCache.queryClient.isFetching()).toBe(0),
    WAIT,
  );
}

async function closeScene(route) {
  const { navigation } = screen.UNSAFE_getByType(route.getComponent()).props;
  if (!route.tab && navigation.canGoBack())
    await act(async () => navigation.goBack());
}

test.each(["anonymous", ...ROLES])(
  "every scene of the %s role renders from the phone entry",
  async (role) => {
    const errors = [];
    jest.spyOn(console, "error").mockImplementation((...args) => {
      // The real server answers when it will, which act() cannot know.
      if (!/not wrapped in act/.test(args[0])) errors.push(args);
    });
    render(<Root />);
    services = screen.UNSAFE_getByType(App).props.services;
    if (role !== "anonymous") {
      await act(() => services.session.signIn(server.getCredentials(role)));
    }

    const { tabRoutes, stackRoutes } = getRoleRoutes(role);
    const routes = [...tabRoutes, ...stackRoutes];
    await waitUntilFocused(routes[0]);
    for (const route of routes) {
      for (const path of await listScenePaths(route, services)) {
        await openScene(services, route, path).catch((error) =>
          errors.push(error.message),
        );
        const strayText = [screen.toJSON()].flat().flatMap(listTextOutsideText);
        expect({ path, errors, strayText }).toEqual({
          path,
          errors: [],
          strayText: [],
        });
        await closeScene(route);
      }
    }
  },
  300_000,
);
