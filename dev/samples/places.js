export async function loadSamplePlaces() {}
