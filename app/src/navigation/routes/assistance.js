import { AssistanceConversation } from "~/scenes/AssistanceConversation/AssistanceConversation";
import { Cases } from "~/scenes/Console/Cases/Cases";
import { ClosedCases } from "~/scenes/Console/Cases/ClosedCases";
import { useOpenCaseCount } from "~/scenes/Console/Cases/useOpenCaseCount";
import { ContactAssistance } from "~/scenes/ContactAssistance/ContactAssistance";
import { EmergencyCard } from "~/scenes/EmergencyCard/EmergencyCard";
import { PastCases } from "~/scenes/PastCases/PastCases";

export const assistanceRoutes = [
  {
    name: "ContactAssistance",
    path: "assistance",
    roles: ["traveller"],
    getComponent: () => ContactAssistance,
  },
  {
    name: "AssistanceConversation",
    path: "conversation/:id?",
    roles: ["traveller"],
    getComponent: () => AssistanceConversation,
  },
  {
    name: "PastCases",
    path: "past-cases",
    roles: ["traveller"],
    getComponent: () => PastCases,
  },
  {
    name: "EmergencyCard",
    path: "emergency",
    roles: ["anonymous", "traveller"],
    getComponent: () => EmergencyCard,
  },
  {
    name: "Cases",
    path: "cases/:id?",
    roles: ["operator"],
    getComponent: () => Cases,
    tab: {
      icon: "forum",
      labelKey: "assistance.queue.title",
      useBadgeCount: useOpenCaseCount,
    },
  },
  {
    name: "ClosedCases",
    path: "closed-cases/:id?",
    roles: ["operator"],
    getComponent: () => ClosedCases,
    tab: { icon: "archive", labelKey: "assistance.closed.tab" },
  },
];
