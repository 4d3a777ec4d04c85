export async function loadSampleAlerts() {}
