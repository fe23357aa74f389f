import { createMapSession } from './mapSession.js';

let session;
const getState = () => session.store.getState();

beforeEach(() => {
  session = createMapSession();
});

test('typing on the map shows the results', () => {
  session.setQuery('lock');
  expect(getState().view).toBe('search');
});

test.each(['map', 'list'])('clearing the query returns to the %s', (view) => {
  session.showView(view);
  session.setQuery('lock');
  session.setQuery('');
  expect(getState().view).toBe(view);
});

test('a chosen result clears the query, so that its neighbours show', () => {
  session.setQuery('lock');
  session.showPoi('zielona-lock');
  expect(getState()).toMatchObject({ view: 'map', query: '' });
});

test('going back from a poi in a group returns to the group', () => {
  session.selectPins(['castle', 'museum']);
  session.selectInGroup('museum');
  session.goBack();
  expect(getState().selection).toEqual({ poiIds: ['castle', 'museum'], poiId: null });
});

test('going back closes the list before it leaves the screen', () => {
  session.showView('list');
  expect([session.goBack(), session.goBack()]).toEqual([true, false]);
});
