import { matchPart } from '../support/appDriver.js';
import {
  BACKUP_PATH,
  chooseFile,
  DISK_FULL_MESSAGE,
  openFeaturedPoi,
  restoreUserData,
} from './steps.js';

export const USER_DATA_SCENARIOS = [
  {
    name: 'favourites',
    appOptions: { connection: 'wifi' },
    async run(app) {
      const { t } = app;
      await app.press(matchPart(t('favourites:title')));
      await app.capture('no favourites');
      await app.press(matchPart(t('favourites:notes.title')), 'radio');
      await app.capture('no notes');
      await app.goBack();
      await restoreUserData(app);
      await app.captureScrolling('home of a returning user');
      await app.press(matchPart(t('favourites:title')));
      await app.capture('favourites, one no longer available');
      await app.press(matchPart(t('favourites:notes.title')), 'radio');
      await app.press(matchPart(t('favourites:notes.remove')));
      await app.waitForText(t('common:undo'));
      await app.capture('notes, with undo');
    },
  },
  {
    name: 'note',
    async run(app) {
      const { t } = app;
      await openFeaturedPoi(app);
      await app.press(t('favourites:notes.add'));
      await app.capture('new note');
      await app.fill(t('favourites:editor.label'), 'Buczyniec 10:40');
      await app.setDatabaseFault({ fileName: 'user.db', errorMessage: DISK_FULL_MESSAGE });
      await app.press(t('favourites:editor.save'));
      await app.capture('full disk');
      await app.goBack();
      await app.capture('discard dialog');
      await app.setDatabaseFault(null);
      await app.press(t('favourites:editor.keepEditing'));
      await app.press(t('favourites:editor.save'));
      await app.waitForText(t('favourites:notes.edit'));
      await app.goBack();
      await app.press(matchPart(t('favourites:title')));
      await app.capture('no favourites, but a note');
    },
  },
  {
    name: 'restore',
    async run(app) {
      const { t } = app;
      await app.press(t('settings:title'));
      await app.press(matchPart(t('backup:restore.title')));
      await app.capture('introduction');
      await chooseFile(app, t('backup:chooseFile'), 'package.json');
      await app.capture('wrong file');
      await chooseFile(app, t('backup:chooseAnotherFile'), BACKUP_PATH);
      await app.waitForText(t('backup:preview.confirm'));
      await app.capture('preview');
      await app.press(t('backup:preview.confirm'));
      await app.waitForText(t('backup:result.title'));
      await app.capture('result');
      await app.press(t('backup:done'));
      await app.press(matchPart(t('settings:clear.title')));
      await app.capture('clear data dialog');
    },
  },
];
