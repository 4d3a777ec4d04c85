export const PASSWORD_MAIL_TEXTS = {
  en: {
    greeting: (name) => `Hello ${name},`,
    invitation: {
      subject: (company) => `${company} invites you to Portolan`,
      introduction: (company) =>
        `${company} uses Portolan to look after its staff when they travel, with alerts and advice for each country. Choose a password to open your account.`,
      validity:
        "The link and the code work once, for 14 days. After that, use “Forgot your password?” on the sign-in screen.",
      codeInstructions:
        "Or, in the phone app, tap “I have an invitation code” and enter:",
      action: "Choose my password",
    },
    reset: {
      subject: () => "Reset your Portolan password",
      introduction: (company) =>
        `Someone asked to reset the password of your Portolan account at ${company}. If it was not you, ignore this message: your password stays the same.`,
      validity: "The link and the code work once, for one hour.",
      codeInstructions: "Or enter this code in the app:",
      action: "Choose a new password",
    },
    changed: {
      subject: "Your Portolan password was changed",
      introduction:
        "The password of your Portolan account was changed, and your other devices were signed out.",
      advice:
        "If it was not you, reset your password now and tell your administrator.",
      action: "Reset my password",
    },
  },
  fr: {
    greeting: (name) => `Bonjour ${name},`,
    invitation: {
      subject: (company) => `${company} vous invite sur Portolan`,
      introduction: (company) =>
        `${company} utilise Portolan pour veiller sur ses collaborateurs en déplacement, avec des alertes et des conseils pour chaque pays. Choisissez un mot de passe pour ouvrir votre compte.`,
      validity:
        "Le lien et le code servent une seule fois, pendant 14\u00a0jours. Passé ce délai, utilisez «\u00a0Mot de passe oublié\u00a0?\u00a0» sur l’écran de connexion.",
      codeInstructions:
        "Ou, dans l’application mobile, touchez «\u00a0J’ai un code d’invitation\u00a0» et saisissez\u00a0:",
      action: "Choisir mon mot de passe",
    },
    reset: {
      subject: () => "Réinitialisez votre mot de passe Portolan",
      introduction: (company) =>
        `La réinitialisation du mot de passe de votre compte Portolan chez ${company} a été demandée. Si ce n’était pas vous, ignorez ce message\u00a0: votre mot de passe reste inchangé.`,
      validity: "Le lien et le code servent une seule fois, pendant une heure.",
      codeInstructions: "Ou saisissez ce code dans l’application\u00a0:",
      action: "Choisir un nouveau mot de passe",
    },
    changed: {
      subject: "Votre mot de passe Portolan a été modifié",
      introduction:
        "Le mot de passe de votre compte Portolan a été modifié et vos autres appareils ont été déconnectés.",
      advice:
        "Si ce n’était pas vous, réinitialisez votre mot de passe dès maintenant et prévenez votre administrateur.",
      action: "Réinitialiser mon mot de passe",
    },
  },
};
