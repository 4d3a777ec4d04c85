export function addAlertCommands() {}
