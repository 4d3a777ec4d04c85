export function registerAssistance() {}
