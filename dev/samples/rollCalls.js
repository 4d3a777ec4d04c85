import { randomUUID } from "node:crypto";

const CLOSED_ROLL_CALL = {
  country: "SN",
  message: "Yearly drill. Please answer as you would in a crisis. (sample)",
  translations: {
    fr: "Exercice annuel. Répondez comme en situation de crise. (exemple)",
  },
};

const OPEN_ROLL_CALL = {
  country: "KE",
  message: "Floods have cut several roads. Are you safe? (sample)",
  translations: {
    fr: "Des inondations ont coupé plusieurs routes. Êtes-vous en sécurité\u00a0? (exemple)",
  },
};

export async function loadSampleRollCalls({ context: { clock }, members }) {
  const { watcher, traveller, sam, ana, priya, yann } = members;
  const postRecord = (member, path, fields) =>
    member.request("POST", path, { id: randomUUID(), ...fields });
  const postAnswer = (member, { id }, fields) =>
    postRecord(member, `/roll-calls/${id}/answers`, {
      answeredAt: clock.now(),
      ...fields,
    });

  const drill = await postRecord(watcher, "/roll-calls", {
    ...CLOSED_ROLL_CALL,
    addedUserIds: [ana.id],
  });
  await postAnswer(yann, drill, { status: "safe" });
  await postAnswer(ana, drill, { status: "not_there" });
  await watcher.request("POST", `/roll-calls/${drill.id}/close`);

  const flood = await postRecord(watcher, "/roll-calls", OPEN_ROLL_CALL);
  await postAnswer(traveller, flood, { status: "safe" });
  await postAnswer(yann, flood, { status: "not_there" });
  await postAnswer(sam, flood, {
    status: "need_help",
    lat: -3.2192,
    lng: 40.1169,
    accuracyM: 18,
  });
  await postRecord(watcher, `/roll-calls/${flood.id}/marks`, {
    userId: priya.id,
    status: "safe",
    note: "Reached by phone at her hotel. (sample)",
  });
}
