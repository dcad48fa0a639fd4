export const settings = {
  title: 'Settings',
  profile: 'Profile',
  teacher: 'Teacher',
  admin: 'Admin',
  language: 'Language',
  account: 'Account',
  signOut: 'Sign out',
  signOutText: "Your students' records will be cleared from this device. They stay on the server.",
  signOutUnsynced_one:
    '{count} save has not reached the server. It stays on this device and is sent when you sign in again.',
  signOutUnsynced_other:
    '{count} saves have not reached the server. They stay on this device and are sent when you sign in again.',
  leave: 'Leave the facility',
  leaveText:
    'You lose access to {name} and its students. Your circles wait for a new teacher, and the records you made stay with the facility.',
  deleteAccount: 'Delete account',
  deleteText:
    'Your name, email and sign-ins are deleted for good, with anything on this device that is not yet synced. The records you made stay with the facility.',
  deleteForGood: 'Delete my account for good',
  credits: 'Credits',
  notices: 'Licences',
  noticesLine: 'Of the fonts, icons and software in Tasmee',
};
