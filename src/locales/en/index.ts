import account from './account.json';
import common from './common.json';
import community from './community.json';
import groups from './groups.json';
import history from './history.json';
import myMap from './myMap.json';
import notifications from './notifications.json';
import prayer from './prayer.json';
import profile from './profile.json';
import walk from './walk.json';

export const en = {
  account,
  common,
  community,
  groups,
  history,
  myMap,
  notifications,
  prayer,
  profile,
  walk,
};
