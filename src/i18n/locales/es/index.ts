import alerts from './alerts.json';
import backup from './backup.json';
import common from './common.json';
import compare from './compare.json';
import history from './history.json';
import inventory from './inventory.json';
import onboarding from './onboarding.json';
import privacy from './privacy.json';
import product from './product.json';
import reminders from './reminders.json';
import scan from './scan.json';
import settings from './settings.json';
import shopping from './shopping.json';
import storage from './storage.json';

export const es = {
  alerts,
  backup,
  common,
  compare,
  history,
  inventory,
  onboarding,
  privacy,
  product,
  reminders,
  scan,
  settings,
  shopping,
  storage,
};
