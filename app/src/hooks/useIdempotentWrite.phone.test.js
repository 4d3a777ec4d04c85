import { randomUUID } from "node:crypto";
import { renderHook } from "@testing-library/react-native";
import { useIdempotentWrite } from "./useIdempotentWrite";
import { ServicesContext } from "./useServices";

const services = { platform: { createId: randomUUID } };

function ServicesProvider({ children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

let sendRequest, write;
beforeEach(() => {
  sendRequest = jest.fn();
  const { result } = renderHook(() => useIdempotentWrite(sendRequest), {
    wrapper: ServicesProvider,
  });
  write = result.current;
});

const listSentIds = () => sendRequest.mock.calls.map(([body]) => body.id);

async function failWrite(fields) {
  sendRequest.mockRejectedValueOnce(new Error("Timed out"));
  await expect(write(fields)).rejects.toThrow("Timed out");
}

test("a retry of a failed write keeps its id", async () => {
  await failWrite({ status: "safe" });
  await write({ status: "safe" });

  const [firstId, secondId] = listSentIds();
  expect(secondId).toBe(firstId);
});

test("fields changed after a failure get a new id", async () => {
  await failWrite({ status: "safe" });
  await write({ status: "need_help" });

  const [firstId, secondId] = listSentIds();
  expect(secondId).not.toBe(firstId);
});

test("the same fields after a success get a new id", async () => {
  await write({ text: "OK" });
  await write({ text: "OK" });

  const [firstId, secondId] = listSentIds();
  expect(secondId).not.toBe(firstId);
});
