import { createStore } from 'zustand/vanilla';

const POI_ZOOM = 14;

const INITIAL_STATE = {
  // 'map', 'list', or 'search': the list while typing on the map, whose rows lead back to the map.
  view: 'map',
  query: '',
  // `{ poiIds, poiId, zoom }`. `poiId` is null while the sheet lists pois that share a position.
  selection: null,
  trailOverlay: null,
};

function getViewAfterTyping(view, query) {
  if (view === 'list') return view;
  return query ? 'search' : 'map';
}

/** The state of one Map screen. Several can be open, in different stacks. */
export function createMapSession() {
  const store = createStore(() => INITIAL_STATE);
  const { getState, setState } = store;

  return {
    store,
    showView: (view) => setState({ view, selection: null }),
    setQuery: (query) =>
      setState(({ view }) => ({ query, view: getViewAfterTyping(view, query), selection: null })),
    selectPins: (poiIds) =>
      setState({ selection: { poiIds, poiId: poiIds.length === 1 ? poiIds[0] : null } }),
    selectInGroup: (poiId) => setState(({ selection }) => ({ selection: { ...selection, poiId } })),
    clearSelection: () => setState({ selection: null }),
    showPoi: (poiId) =>
      setState({ view: 'map', query: '', selection: { poiIds: [poiId], poiId, zoom: POI_ZOOM } }),
    showTrail: (trailId) =>
      setState({
        view: 'map',
        query: '',
        selection: null,
        trailOverlay: { trailId, isVisible: true },
      }),
    toggleTrail: () =>
      setState(({ trailOverlay }) => ({
        trailOverlay: { ...trailOverlay, isVisible: !trailOverlay.isVisible },
      })),
    closeTrail: () => setState({ trailOverlay: null }),

    /** Undoes the innermost step, and returns false if there is none. */
    goBack() {
      const { view, query, selection } = getState();
      if (selection) {
        const isInGroup = selection.poiId && selection.poiIds.length > 1;
        setState({ selection: isInGroup ? { ...selection, poiId: null } : null });
        return true;
      }
      setState({ view: 'map', query: '' });
      return view !== 'map' || query !== '';
    },
  };
}
