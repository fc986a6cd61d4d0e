export const covidApi = {};
