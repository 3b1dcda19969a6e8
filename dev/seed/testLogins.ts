export const TEST_PASSWORD = 'walk-and-pray';

export const TEST_LOGINS = {
  belfast: {
    email: 'belfast@turas.test',
    password: TEST_PASSWORD,
    displayName: 'Ormeau Walker',
    description: 'four months of walks, Public anonymous, organises a group',
  },
  dublin: {
    email: 'dublin@turas.test',
    password: TEST_PASSWORD,
    displayName: 'Liffey Pilgrim',
    description: 'four months of walks, Public with name, in that group',
  },
  empty: {
    email: 'empty@turas.test',
    password: TEST_PASSWORD,
    displayName: 'Shannon Steps',
    description: 'no walks, Private',
  },
};
