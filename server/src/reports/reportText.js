/** The wording of the report mail and CSV export, by locale. */
export const REPORT_TEXT = {
  en: {
    categories: {
      theft: "Theft",
      unrest: "Unrest",
      natural_event: "Natural event",
      medical: "Medical",
      other: "Other",
    },
    severities: { 1: "Minor", 2: "Serious", 3: "Severe" },
    statuses: { sent: "To review", reviewed: "Reviewed" },
    yes: "Yes",
    no: "No",
    csvHeadings: {
      createdAt: "Made (UTC)",
      receivedAt: "Received (UTC)",
      authorName: "Traveller",
      category: "Category",
      severity: "Severity",
      description: "Description",
      country: "Country",
      town: "Nearest town",
      lat: "Latitude",
      lng: "Longitude",
      hasPhoto: "Photo",
      status: "Status",
      reviewerName: "Reviewed by",
      reviewedAt: "Reviewed (UTC)",
      reviewNote: "Review note",
      id: "Reference",
    },
    mail: {
      formatSubject: (category, author) =>
        `Severe risk reported by ${author}: ${category}`,
      formatIntroduction: (author, time) =>
        `${author} reported a severe risk on ${time}, local time.`,
      action: "Open the report",
    },
  },
  fr: {
    categories: {
      theft: "Vol",
      unrest: "Troubles",
      natural_event: "Événement naturel",
      medical: "Médical",
      other: "Autre",
    },
    severities: { 1: "Mineur", 2: "Sérieux", 3: "Grave" },
    statuses: { sent: "À examiner", reviewed: "Examiné" },
    yes: "Oui",
    no: "Non",
    csvHeadings: {
      createdAt: "Rédigé le (UTC)",
      receivedAt: "Reçu le (UTC)",
      authorName: "Voyageur",
      category: "Catégorie",
      severity: "Gravité",
      description: "Description",
      country: "Pays",
      town: "Ville la plus proche",
      lat: "Latitude",
      lng: "Longitude",
      hasPhoto: "Photo",
      status: "Statut",
      reviewerName: "Examiné par",
      reviewedAt: "Examiné le (UTC)",
      reviewNote: "Note d’examen",
      id: "Référence",
    },
    mail: {
      formatSubject: (category, author) =>
        `Risque grave signalé par ${author}\u00a0: ${category}`,
      formatIntroduction: (author, time) =>
        `${author} a signalé un risque grave le ${time}, heure locale.`,
      action: "Ouvrir le signalement",
    },
  },
};
