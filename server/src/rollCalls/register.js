export function registerRollCalls() {}
