export async function loadSampleReports() {}
