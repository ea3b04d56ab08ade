export const settings = {
  trips: 'Trips',
  app: 'App',
  places: 'Saved places',
  placeCount: { one: '1 place', other: '%{count} places' },
  noPlaces: 'Add home, work or anywhere you set off from',
  defaultMode: 'Default travel mode',
  buffer: 'Vehicle buffer',
  bufferHint: 'Spare time added to every drive. More buffer means an earlier leave-by.',
  appearance: 'Theme and language',
  theme: 'Theme',
  themes: { system: 'System theme', light: 'Light', dark: 'Dark', highContrast: 'High contrast' },
  language: 'Language',
  languages: { system: 'System language', en: 'English', es: 'Español' },
  erase: {
    title: 'Erase my data',
    question: 'Erase everything?',
    body: 'This deletes your places, favourites, reminders and settings from this phone, and your reminders from the Dockward server. It cannot be undone.',
    confirm: 'Erase everything',
    failed: 'Nothing was erased',
  },
  about: {
    title: 'Privacy and credits',
    privacy: 'Privacy',
    privacyPhone:
      'Dockward has no accounts, ads or analytics. Your places, favourites and settings stay on this phone.',
    privacyServer:
      'Our server gets your start point, rounded to about a block, and the addresses you search for. It keeps a start point only for a reminder, and erases it within a day of the sailing.',
    credits: 'Credits',
    policy: 'Privacy policy',
    operator: 'Washington State Ferries website',
  },
  credits: {
    ferries: {
      title: 'Ferries, cameras and traffic',
      detail: 'Washington State Ferries and the Washington State Department of Transportation.',
    },
    roads: { title: 'Roads', detail: '© OpenStreetMap contributors (ODbL 1.0), routed with Valhalla.' },
    transit: {
      title: 'Transit',
      detail:
        'The region’s transit agencies. Transit scheduling, geographic, and real-time data provided by permission of King County.',
    },
    places: {
      title: 'Addresses and place names',
      detail: 'OpenAddresses, its county sources, and the USGS Geographic Names Information System.',
    },
    chart: {
      title: 'Chart (not for navigation)',
      detail:
        'Shoreline © OpenStreetMap contributors (ODbL 1.0). Lake Washington and Lake Union: GSHHG, P. Wessel and W. H. F. Smith (LGPL 3.0 or later). Town names: GeoNames (CC BY 4.0). All are modified.',
    },
    fonts: {
      title: 'Lettering and icons',
      detail: 'Noto Sans and Noto Serif (SIL OFL 1.1). Material Icons (Apache 2.0).',
    },
  },
};
