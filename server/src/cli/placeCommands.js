export function addPlaceCommands() {}
