export async function loadSampleCases() {}
