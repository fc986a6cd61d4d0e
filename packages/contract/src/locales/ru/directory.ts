export const directory = { specialties: {}, services: {} };
