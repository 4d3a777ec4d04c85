export function registerOrganisations() {}
