export const sync = {
  unsynced_one: '{count} unsynced',
  unsynced_other: '{count} unsynced',
  demo: 'Demo',
};
