import { useSummaries } from '../../content/useContent.js';
import { useRouteTracking } from './useRouteTracking.js';

// A cruise matches a water trail that has the same first and last poi.
function isSameCourse(trail, { isCruise, record, waypoints }) {
  if (!isCruise) {
    return trail.id === record.id;
  }
  const hasSameEnd = (index) => trail.object_ids.at(index) === waypoints.at(index)?.id;
  return trail.type === 'water' && hasSameEnd(0) && hasSameEnd(-1);
}

/** Returns the summary of the quest that is played along `route`, if there is one. */
export function useRouteQuest(route) {
  const { data: quests = [] } = useSummaries('quests');
  const { data: trails = [] } = useSummaries('trails');
  const trailIds = trails.filter((trail) => isSameCourse(trail, route)).map((trail) => trail.id);
  return quests.find((quest) => trailIds.includes(quest.trail_id));
}

/** Returns the route key that follows `quest`: its trail, or the cruise already followed along it. */
export function useQuestRouteKey(quest) {
  const { route, routeKey } = useRouteTracking(({ route, routeKey }) => ({ route, routeKey }));
  const trail = useSummaries('trails').data?.find(({ id }) => id === quest.trail_id);
  return route && trail && isSameCourse(trail, route)
    ? routeKey
    : { routeType: 'trails', routeId: quest.trail_id };
}
