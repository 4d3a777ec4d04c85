import { createAppDriver } from "../../../test/app/createAppDriver";
import { advanceTime } from "../../../test/app/fakeTimers";

jest.useFakeTimers();

let driver;
let firstSocket;
const getStatus = () => driver.services.socket.store.getState().status;
const listOpenSockets = () =>
  driver.services.platform.sockets.filter((socket) => !socket.isClosed);

beforeEach(async () => {
  driver = await createAppDriver();
  await driver.setPhoneState({ isForeground: true });
  [firstSocket] = driver.services.platform.sockets;
  firstSocket.onopen();
});

test("an idle socket is kept open by the heartbeat", async () => {
  await advanceTime(20_000);
  expect(firstSocket.sentFrames).toEqual([{ type: "ping" }]);

  firstSocket.receiveFrame("pong", null);
  await advanceTime(15_000);
  expect(getStatus()).toBe("open");
});

test("an unanswered ping shows the cut, and one new socket replaces it", async () => {
  await advanceTime(30_000);
  expect(getStatus()).toBe("failed");

  await advanceTime(500);
  expect(firstSocket.isClosed).toBe(true);
  expect(listOpenSockets()).toHaveLength(1);
});

test("simultaneous reasons to reconnect open one socket", async () => {
  firstSocket.onclose();
  driver.services.events.emit("networkAvailable");
  driver.services.events.emit("foreground");
  await advanceTime(1000);
  expect(listOpenSockets()).toHaveLength(1);
});

test("the socket stays closed while the app is in the background", async () => {
  await driver.setPhoneState({ isForeground: false });
  await advanceTime(60_000);
  expect(listOpenSockets()).toEqual([]);
});

test("a handshake that completes after it was abandoned is closed again", async () => {
  firstSocket.onclose();
  await advanceTime(500);
  const [slowSocket] = listOpenSockets();
  await driver.setPhoneState({ isForeground: false });

  slowSocket.isClosed = false;
  slowSocket.onopen();
  expect(listOpenSockets()).toEqual([]);
});

test("a refused handshake is confirmed over HTTP before the session ends", async () => {
  firstSocket.onclose();
  await advanceTime(500);
  expect(driver.services.session.getUser()).not.toBeNull();

  driver.server.setBehaviour("unauthenticated");
  listOpenSockets()[0].onclose();
  await advanceTime();
  expect(driver.services.session.getUser()).toBeNull();
});
