export const DEV_POSITIONS = {
  Buczyniec: { lat: 53.97751, lon: 19.61876 },
  Elbląg: { lat: 54.15774, lon: 19.39336 },
  Ostróda: { lat: 53.70344, lon: 19.96121 },
  Warsaw: { lat: 52.23, lon: 21.01 },
  'No signal': null,
};
