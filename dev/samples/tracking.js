export const startSampleTracking = async () => () => {};
