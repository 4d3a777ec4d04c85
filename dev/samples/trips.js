export async function loadSampleTrips() {}
