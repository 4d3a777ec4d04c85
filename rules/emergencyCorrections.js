export const EMERGENCY_SERVICES = ["general", "police", "ambulance", "fire"];
export const MAX_NUMBERS_PER_COUNTRY = 6;
