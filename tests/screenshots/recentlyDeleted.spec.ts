import { test } from './fixtures';
import { createCustomPaint, deleteCustomPaint } from '../support/customPaintSteps';
import { chooseListAction, openList } from '../support/listSteps';
import { deleteModel, openModel } from '../support/modelSteps';

test('Recently deleted', async ({ app }) => {
  await app.launchSignedIn('demo');
  await app.openSettingsPage('Recently deleted');
  await app.saveScreenshots('recently-deleted/empty');
  await app.getButton('Back').click();

  await createCustomPaint(app, 'Exhaust rust');
  await deleteCustomPaint(app);
  await openList(app, 'Weathering');
  await chooseListAction(app, 'Delete list');
  await openModel(app, 'Yamato');
  await deleteModel(app);
  await openModel(app, 'Spitfire');
  await app.getTab('Diary').click();
  await app
    .getButton(/^Edit entry of/)
    .first()
    .click();
  await app.getButton('Delete entry').click();
  await app.getTab('Files').click();
  await app.getButton('reference.jpg').click();
  await app.getButton('Options for reference.jpg').last().click();
  await app.getButton('Delete').click();
  await app.restart();
  await app.openSettingsPage('Recently deleted');
  await app.saveScreenshots('recently-deleted/list');
});
