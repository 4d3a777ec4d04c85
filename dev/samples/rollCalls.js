export async function loadSampleRollCalls() {}
