import { createSampleDrills } from '../../dev/seed/createSampleDrills.js';
import { createSampleTraining } from '../../dev/seed/createSampleTraining.js';
import { expect, test } from '../support/browserTest.js';

async function openLibrary(app, accountOptions) {
  await app.openHome(accountOptions);
  await app.openTab('Plans');
  await app.press(new RegExp(app.t('drills.libraryTitle')));
}

function scrollToText(app, key) {
  return app.getText(app.t(key)).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('library and drill detail', async ({ app, capture }) => {
  await openLibrary(app, {
    createRecords: (seed) => ({ ...createSampleTraining(seed), ...createSampleDrills(seed) }),
  });
  await capture('01-library');
  await app.press(app.t('common.categories.safety'), 'radio');
  await app.press(/^(Figure of eight|Ósemka)/);
  await capture('02-detail');
  await app.press(app.t('drills.diagram.expand'));
  await capture('03-full-screen');
  await app.press(app.t('common.close'));
  await scrollToText(app, 'drills.shot.strike');
  await capture('04-shot-guide');
  await scrollToText(app, 'drills.detail.nextDrill');
  await capture('05-variations');
  await app.press(app.t('drills.form.editTitle'));
  await capture('06-edit-catalogue-drill');
});

test('catalogue', async ({ app, capture }) => {
  await openLibrary(app);
  await capture('07-empty-library');
  await app.press(app.t('drills.browseCatalog'));
  await app.press(/(Straight blue to|: Prosta niebieska)/);
  await capture('08-catalogue');
  await app.press(app.t('common.categories.breakbuilding'), 'radio');
  await app.press(app.t('drills.anyLevel'));
  await app.press(app.t('common.levels.advanced'));
  await capture('09-filtered');
  await app.typeInto(app.t('drills.search'), 'trick shot');
  await capture('10-no-matches');
});

test('own drill', async ({ app, capture, page, context }) => {
  await openLibrary(app);
  await app.press(app.t('drills.newDrill'));
  await capture('11-new-drill');
  await context.setOffline(true);
  await app.press(app.t('drills.form.save'));
  await capture('12-errors-offline');
  await app.typeInto(
    app.t('drills.form.name'),
    'Three reds, then the blue to the middle and back up for the pink',
  );
  await app.press(app.t('common.categories.breakbuilding'), 'radio');
  await app.press(app.t('drills.form.addDiagram'));
  await capture('13-empty-editor');
  for (const color of ['red', 'red', 'red', 'pink', 'white', 'blue']) {
    await app.press(app.t('drills.editor.addBall', { ball: app.t(`common.balls.${color}`) }));
  }
  const table = await page.getByRole('img', { name: / cm / }).boundingBox();
  await page.mouse.move(table.x + table.width / 2, table.y + table.height / 2);
  await page.mouse.down();
  await page.mouse.move(table.x + table.width, table.y + table.height / 3, { steps: 5 });
  await page.mouse.up();
  await expect(app.getText(/174 cm/)).toBeVisible();
  await capture('14-editor');
  await app.press(app.t('common.done'));
  await app.press(app.t('drills.form.save'));
  await capture('15-own-drill');
  await app.press(app.t('drills.deleteDrill'));
  await capture('16-delete');
});
