import { DocumentDetail } from "~/scenes/Documents/DocumentDetail";
import { DocumentEditor } from "~/scenes/Documents/editor/DocumentEditor";
import { Documents } from "~/scenes/Documents/Documents";
import { DocumentViewer } from "~/scenes/Documents/DocumentViewer";

const roles = ["traveller"];

export const documentsRoutes = [
  {
    name: "Documents",
    path: "documents",
    roles,
    getComponent: () => Documents,
    tab: { icon: "card-account-details", labelKey: "documents.title" },
  },
  {
    name: "DocumentEditor",
    path: "documents/edit/:id?",
    roles,
    getComponent: () => DocumentEditor,
  },
  {
    name: "DocumentDetail",
    path: "documents/:id",
    roles,
    getComponent: () => DocumentDetail,
  },
  {
    name: "DocumentViewer",
    path: "documents/images/:name",
    roles,
    getComponent: () => DocumentViewer,
  },
];
