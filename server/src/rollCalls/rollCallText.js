/** The text of roll-call mail, case messages and CSV files, by locale. */
export const ROLL_CALL_TEXT = {
  en: {
    answers: {
      safe: "I am safe",
      need_help: "I need help",
      not_there: "I am not there",
    },
    statuses: {
      need_help: "Needs help",
      waiting: "No answer",
      safe: "Safe",
      not_there: "Not there",
    },
    sources: { app: "App", mail: "Email", watcher: "Security team" },
    request: {
      subject: (country) => `Are you safe? Roll call: ${country}`,
      reminderSubject: (country) =>
        `Reminder: are you safe? Roll call: ${country}`,
      badge: (country) => `Roll call · ${country}`,
      heading: "Are you safe?",
      introduction: (name, organisation) =>
        `${name}, the security team of ${organisation} is checking that everyone is safe.`,
      instructions:
        "Confirm your answer on the page that opens. You do not need to sign in. These links are personal: do not forward this email.",
      assistancePhone: (number) => `You can also call assistance:\n${number}`,
    },
    help: {
      subject: (name, country) => `${name} needs help (${country})`,
      introduction: (name) =>
        `A request for help was recorded for ${name} in a roll call.`,
      caseOpened: "It was also sent to assistance.",
      noCase:
        "Assistance is not in this person’s plan, so only the security team was told.",
      newerAnswer: (status) => `A newer answer says: ${status}.`,
      action: "Open the roll call",
    },
    caseMessage: {
      own: (country) => `I need help. (Answer to the roll call: ${country})`,
      marked: (country, note) =>
        `Recorded by the security team during a roll call (${country}): this person needs help.\n${note}`,
    },
    csvHeadings: {
      displayName: "Name",
      email: "Email",
      phone: "Phone",
      status: "Status",
      answeredAt: "Answered (UTC)",
      source: "Source",
      markedByName: "Recorded by",
      note: "Note",
      lat: "Latitude",
      lng: "Longitude",
    },
  },
  fr: {
    answers: {
      safe: "Je suis en sécurité",
      need_help: "J’ai besoin d’aide",
      not_there: "Je ne suis pas sur place",
    },
    statuses: {
      need_help: "Besoin d’aide",
      waiting: "Sans réponse",
      safe: "En sécurité",
      not_there: "Pas sur place",
    },
    sources: { app: "Application", mail: "E-mail", watcher: "Équipe sécurité" },
    request: {
      subject: (country) =>
        `Êtes-vous en sécurité\u00a0? Recensement\u00a0: ${country}`,
      reminderSubject: (country) =>
        `Rappel\u00a0: êtes-vous en sécurité\u00a0? Recensement\u00a0: ${country}`,
      badge: (country) => `Recensement · ${country}`,
      heading: "Êtes-vous en sécurité\u00a0?",
      introduction: (name, organisation) =>
        `${name}, votre équipe sécurité (${organisation}) vérifie que tout le monde va bien.`,
      instructions:
        "Confirmez votre réponse sur la page qui s’ouvre. Inutile de vous connecter. Ces liens sont personnels\u00a0: ne transférez pas cet e-mail.",
      assistancePhone: (number) =>
        `Vous pouvez aussi appeler l’assistance\u00a0:\n${number}`,
    },
    help: {
      subject: (name, country) => `${name} a besoin d’aide (${country})`,
      introduction: (name) =>
        `Une demande d’aide a été enregistrée pour ${name} lors d’un recensement.`,
      caseOpened: "Elle a aussi été transmise à l’assistance.",
      noCase:
        "L’offre de cette personne n’inclut pas l’assistance\u00a0: seule l’équipe sécurité a été prévenue.",
      newerAnswer: (status) =>
        `Une réponse plus récente indique\u00a0: ${status}.`,
      action: "Ouvrir le recensement",
    },
    caseMessage: {
      own: (country) =>
        `J’ai besoin d’aide. (Réponse au recensement\u00a0: ${country})`,
      marked: (country, note) =>
        `Noté par l’équipe sécurité lors d’un recensement (${country})\u00a0: cette personne a besoin d’aide.\n${note}`,
    },
    csvHeadings: {
      displayName: "Nom",
      email: "E-mail",
      phone: "Téléphone",
      status: "Statut",
      answeredAt: "Réponse (UTC)",
      source: "Source",
      markedByName: "Noté par",
      note: "Note",
      lat: "Latitude",
      lng: "Longitude",
    },
  },
};
