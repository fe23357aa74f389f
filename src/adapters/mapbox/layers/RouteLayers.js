import { memo } from 'react';
import { DASH_PATTERN, LINE_WIDTHS, MAP_COLORS } from '../../../shared/map/mapStyle.js';
import { createLineCollection } from '../geoJson.js';

const ROUND_LINE = { lineCap: 'round', lineJoin: 'round' };
const CASING_STYLE = {
  ...ROUND_LINE,
  lineColor: MAP_COLORS.light.routeCasing,
  lineWidth: LINE_WIDTHS.routeCasing,
};
const SOLID_STYLE = { ...ROUND_LINE, lineColor: ['get', 'color'], lineWidth: LINE_WIDTHS.route };
const DASHED_STYLE = { ...SOLID_STYLE, lineDasharray: DASH_PATTERN };
const IS_DASHED = ['==', ['get', 'isDashed'], true];
const IS_SOLID = ['!', IS_DASHED];

/** Mounted also without lines, so that its layers keep their position below the pins. */
export const RouteLayers = memo(function RouteLayers({ Mapbox, lines }) {
  const shape = createLineCollection(
    lines,
    ({ color = MAP_COLORS.light.route, isDashed = false }) => ({
      color,
      isDashed,
    }),
  );
  return (
    <Mapbox.ShapeSource id="routes" shape={shape}>
      <Mapbox.LineLayer id="route-casings" filter={IS_SOLID} style={CASING_STYLE} />
      <Mapbox.LineLayer id="dashed-routes" filter={IS_DASHED} style={DASHED_STYLE} />
      <Mapbox.LineLayer id="solid-routes" filter={IS_SOLID} style={SOLID_STYLE} />
    </Mapbox.ShapeSource>
  );
});
