// docs/route-tracking.md explains each value.
const WATER_THRESHOLDS = {
  joinKm: 0.5,
  corridorKm: 1.5,
  rescanKm: 0.4,
  reversalKm: 0.15,
  arrivalKm: 0.1,
  leadKm: 0.35,
  staleKm: 0.6,
};

const LAND_THRESHOLDS = { joinKm: 0.3, corridorKm: 1, rescanKm: 0.05 };

const THRESHOLDS_BY_ACTIVITY = {
  boat: WATER_THRESHOLDS,
  kayak: WATER_THRESHOLDS,
  bike: { ...LAND_THRESHOLDS, reversalKm: 0.1, arrivalKm: 0.06, leadKm: 0.15, staleKm: 0.6 },
  walk: { ...LAND_THRESHOLDS, reversalKm: 0.05, arrivalKm: 0.03, leadKm: 0.04, staleKm: 0.15 },
};

const SCHEMATIC_CORRIDOR_RATIO = 0.15;
const SCHEMATIC_REVERSAL_RATIO = 0.03;
const MAX_SCHEMATIC_CORRIDOR_KM = 6;
const END_ZONE_RATIO = 0.1;
const MAX_END_ZONE_KM = 0.3;

/** The real road of a schematic trail strays from its line, the more so the longer the trail. */
function widenThresholds(thresholds, lengthKm) {
  const widthKm = Math.min(lengthKm * SCHEMATIC_CORRIDOR_RATIO, MAX_SCHEMATIC_CORRIDOR_KM);
  return {
    ...thresholds,
    joinKm: Math.max(thresholds.joinKm, widthKm),
    corridorKm: Math.max(thresholds.corridorKm, widthKm),
    reversalKm: Math.max(thresholds.reversalKm, lengthKm * SCHEMATIC_REVERSAL_RATIO),
  };
}

export function getThresholds({ activity, isSchematic, lengthKm }) {
  const thresholds = {
    ...THRESHOLDS_BY_ACTIVITY[activity],
    endZoneKm: Math.min(lengthKm * END_ZONE_RATIO, MAX_END_ZONE_KM),
  };
  return isSchematic ? widenThresholds(thresholds, lengthKm) : thresholds;
}
