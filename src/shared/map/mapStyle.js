/** Zoom levels count 512 pt tiles, as Mapbox does. */
export const MIN_ZOOM = 6.5;
export const MAX_ZOOM = 17;

/** Added to a map view's padding, so that a symbol on the edge of fitted bounds shows whole. */
export const FIT_MARGIN = 28;

/** Pixels per point of the bundled images that Mapbox draws. */
export const IMAGE_PIXEL_RATIO = 3;

export const CLUSTER_RADIUS = 36;
export const CAMERA_ANIMATION_MS = 450;

export const MAP_COLORS = {
  light: {
    land: '#E8EEE2',
    lake: '#A9CDEB',
    waterway: '#5C9FD9',
    railway: '#C5C9C0',
    label: '#474D47',
    lakeLabel: '#27629C',
    route: '#1A73E8',
    routeCasing: '#FFFFFF',
  },
  dark: {
    land: '#1A1C22',
    lake: '#1D3B5C',
    waterway: '#3D78B8',
    railway: '#30333C',
    label: '#A8A8B3',
    lakeLabel: '#7FB0E6',
    route: '#60A5FA',
    routeCasing: '#1D3B5C',
  },
};

export const MARKER_COLORS = {
  default: '#1A73E8',
  active: '#C2410C',
  done: '#15803D',
  doneLine: '#8A919E',
  foreground: '#FFFFFF',
  shadow: 'rgba(20, 22, 27, 0.3)',
  userHalo: 'rgba(26, 115, 232, 0.2)',
};

export const LINE_WIDTHS = { railway: 1, river: 1.2, canal: 2, route: 4, routeCasing: 7 };

/** Dash and gap of a schematic line, in line widths. */
export const DASH_PATTERN = [1.5, 2];

/** Label kinds in order of priority, each with the zoom at which it appears. */
export const LABEL_STYLES = {
  city: { minZoom: 0, fontSize: 14 },
  town: { minZoom: 0, fontSize: 12 },
  lake: { minZoom: 8.8, fontSize: 12 },
  village: { minZoom: 9.4, fontSize: 11 },
};
