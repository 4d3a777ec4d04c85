import { createCompleteListQuery } from "~/network/createCompleteListQuery";
import {
  getCaseKey,
  getCaseQuery,
  getMessagesKey,
  getNotesKey,
  LATEST_CASE_QUERY,
  OVERVIEW_KEY,
} from "./caseQueries";

// A case's events and vicinity, which frames lack, depend on these.
const DETAIL_SOURCE_FIELDS = ["status", "assignedTo", "recordedAt"];

const NO_MESSAGES = [];
const ZERO_BY_ROLE = { traveller: 0, operator: 0 };

function mergeMessages(messages, newMessages) {
  const entries = [...newMessages, ...messages].map((it) => [it.id, it]);
  return [...new Map(entries).values()].sort((a, b) => a.sequence - b.sequence);
}

/** The sequence up to which `messages` has no gap. */
const getCompleteSequence = (messages) =>
  messages.filter(({ sequence }, index) => sequence === index + 1).length;

/** What the acknowledgement of a first message proves about its case, until it is fetched. */
const toOpenedCase = ({ caseId, receivedAt }) => ({
  id: caseId,
  status: "open",
  openedAt: receivedAt,
  readSequence: ZERO_BY_ROLE,
  unreadCount: ZERO_BY_ROLE,
});

/**
 * Keeps the cached cases, messages and notes current.
 * @param {(assistCase: object) => Promise<void>} onCaseReceived
 */
export function createCaseCache(services, onCaseReceived) {
  const { session, socket, serverCache, outbox, events, lifecycle } = services;
  const { queryClient, toQueryOptions, refresh, load } = serverCache;

  const getRole = () => session.getUser()?.role;
  const readMessages = (caseId) =>
    queryClient.getQueryData(getMessagesKey(caseId))?.items ?? NO_MESSAGES;
  const readLatestCase = () =>
    queryClient.getQueryData(LATEST_CASE_QUERY.queryKey)?.latestCase;

  // setQueryData alone would create a missing query without its `isPersisted`.
  function writeQuery(query, data) {
    queryClient.getQueryCache().build(queryClient, toQueryOptions(query));
    queryClient.setQueryData(query.queryKey, data);
  }

  /** An ApiQuery of all a case's messages. They never change, so only new ones are fetched. */
  function getMessagesQuery(caseId) {
    const { path, ...options } = getCaseQuery(caseId, getRole());
    return {
      ...options,
      queryKey: getMessagesKey(caseId),
      async queryFn(context) {
        const { items } = await createCompleteListQuery(services, {
          path: `${path}/messages`,
          params: { after: getCompleteSequence(readMessages(caseId)) },
        }).queryFn(context);
        return { items: mergeMessages(readMessages(caseId), items) };
      },
    };
  }

  function getNotesQuery(caseId) {
    const query = createCompleteListQuery(services, {
      queryKey: getNotesKey(caseId),
      path: `${getCaseQuery(caseId).path}/notes`,
    });
    return { ...query, isPersisted: false, isLive: true };
  }

  function storeMessage(message) {
    const { caseId } = message;
    const cachedMessages = readMessages(caseId);
    // An operator receives every case's messages, and keeps those of opened cases only.
    if (getRole() === "operator" && cachedMessages.length === 0) return;
    if (cachedMessages.some(({ id }) => id === message.id)) return;
    const items = mergeMessages(cachedMessages, [message]);
    writeQuery(getMessagesQuery(caseId), { items });
    const hasGap = getCompleteSequence(items) < items.length;
    if (hasGap) refresh(getMessagesKey(caseId));
  }

  function storeLatestCase(assistCase) {
    if (
      assistCase.status !== "closed" ||
      readLatestCase()?.id === assistCase.id
    ) {
      writeQuery(LATEST_CASE_QUERY, { latestCase: assistCase });
    }
  }

  /** Shows a frame's case at once, then fetches what the frame lacks. */
  function storeCase(assistCase) {
    const { queryKey } = getCaseQuery(assistCase.id);
    const details = queryClient.getQueryData(queryKey);
    const isOperator = getRole() === "operator";
    if (!isOperator) storeLatestCase(assistCase);
    if (details)
      queryClient.setQueryData(queryKey, { ...details, ...assistCase });

    // A message or read mark alone costs a roaming traveller no request, unless
    // one is in flight and would overwrite the newer record.
    const hasChanged = DETAIL_SOURCE_FIELDS.some(
      (field) => details?.[field] !== assistCase[field],
    );
    const isFetching = (key) => queryClient.isFetching({ queryKey: key }) > 0;
    if (hasChanged || isFetching(queryKey)) refresh(queryKey);
    if (hasChanged || isOperator || isFetching(OVERVIEW_KEY))
      refresh(OVERVIEW_KEY);
    onCaseReceived(assistCase);
  }

  /** Fetches the traveller's latest case and its messages, so that they are readable offline. */
  async function loadLatestCase() {
    if (getRole() !== "traveller") return;
    const { latestCase } = await load(LATEST_CASE_QUERY);
    if (!latestCase) return;
    await onCaseReceived(latestCase);
    const { id, lastMessage } = latestCase;
    if (getCompleteSequence(readMessages(id)) < lastMessage.sequence) {
      await load(getMessagesQuery(id));
    }
  }

  // A failure is the query's error, which the screens show.
  const tryLoadLatestCase = () => loadLatestCase().catch(() => {});

  outbox.onAcknowledged("message", (items, message) => {
    storeMessage(message);
    if (readLatestCase()?.id === message.caseId) return;
    writeQuery(LATEST_CASE_QUERY, { latestCase: toOpenedCase(message) });
    refresh(OVERVIEW_KEY);
  });
  socket.onFrame("case.message", storeMessage);
  socket.onFrame("case.status", storeCase);
  socket.onFrame("case.note", ({ caseId }) => refresh(getNotesKey(caseId)));
  events.on("socketOpened", tryLoadLatestCase);
  events.on("socketFailed", tryLoadLatestCase);
  lifecycle.addPeriodicTask(loadLatestCase);

  return {
    getMessagesQuery,
    getNotesQuery,
    /** Refetches a case with its messages and notes. */
    refreshConversation(caseId) {
      refresh(OVERVIEW_KEY);
      refresh(getCaseKey(caseId));
    },
  };
}
