import { settingsChanged } from '../../src/store/settings/settingsSlice';
import { getDateAfter, startApp } from '../reminders/support';

test('a scheduled reminder is composed again in each chosen language', async () => {
  const app = await startApp();
  await app.addItem({ name: 'Kefir', expiryDate: getDateAfter(13) });

  for (const [language, title, body] of [
    ['de', 'Läuft in 3 Tagen ab: Kefir', 'Ablaufdatum: 23. März 2027'],
    ['es', 'Caduca en 3 días: Kefir', 'Fecha de caducidad: 23 mar 2027'],
    ['fr', 'Périme dans 3 jours\u00a0: Kefir', 'Date de péremption\u00a0: 23 mars 2027'],
    ['it', 'Scade tra 3 giorni: Kefir', 'Data di scadenza: 23 mar 2027'],
    ['pl', 'Termin mija za 3 dni: Kefir', 'Termin ważności: 23 mar 2027'],
    ['tr', 'Son kullanmaya 3 gün kaldı: Kefir', 'Son kullanma tarihi: 23 Mar 2027'],
  ] as const) {
    await app.dispatchAction(settingsChanged({ language }));
    expect(app.scheduler.getState().scheduled).toHaveLength(2);
    expect(app.scheduler.getState().scheduled[0]).toMatchObject({ title, body });
  }
});

test('a low-stock alert uses the stored language after a restart', async () => {
  const firstApp = await startApp();
  await firstApp.dispatchAction(settingsChanged({ language: 'pl' }));
  const item = await firstApp.addItem({ name: 'Kefir', quantity: 6, unit: 'bottle', lowStockThreshold: 5 });

  const app = await firstApp.restartApp();
  await app.editItem(item, { quantity: 5 });
  expect(app.scheduler.getState().delivered).toMatchObject([{ title: 'Kończy się: Kefir', body: 'W domu: 5 butelek' }]);
});
