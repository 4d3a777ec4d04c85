export function registerMembers() {}
