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
    component: ContactAssistance,
  },
  {
    name: "AssistanceConversation",
    path: "conversation/:id?",
    roles: ["traveller"],
    component: AssistanceConversation,
  },
  {
    name: "PastCases",
    path: "past-cases",
    roles: ["traveller"],
    component: PastCases,
  },
  {
    name: "EmergencyCard",
    path: "emergency",
    roles: ["anonymous", "traveller"],
    component: EmergencyCard,
  },
  {
    name: "Cases",
    path: "cases/:id?",
    roles: ["operator"],
    component: Cases,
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
    component: ClosedCases,
    tab: { icon: "archive", labelKey: "assistance.closed.tab" },
  },
];
