export const firstRun = {
  step: 'Step %{number} of %{total}',
  welcome: {
    title: 'Will you make the boat?',
    body: 'Dockward turns traffic, deck space and delays into your odds and the time to leave.',
  },
  disclaimer: {
    title: 'Dockward is unofficial',
    body: 'It is not affiliated with Washington State Ferries. Odds and times are estimates. The ferry operator is the authority on sailings and space, so confirm with the operator before you travel.',
    accept: 'I understand',
  },
  location: {
    title: 'Where are you leaving from?',
    body: 'Dockward uses your location to work out how long you need to reach the terminal. If you prefer not to share it, you can type an address.',
    foreground: 'Only while the app is open',
    foregroundDetail: 'Dockward never follows you in the background.',
    privacy: 'Rounded to about a block',
    privacyDetail: 'That is all that leaves your phone. There is no account.',
    continue: 'Continue',
  },
  startPoint: {
    title: 'Add a start point',
    body: 'Without your location, Dockward needs to know where you set off. Type an address or pick a spot on the map.',
    skip: 'Just browse for now',
  },
};
