export const routes = {
  favorites: 'Favourites',
  hint: { title: 'Star a route', body: 'You will see here which boat you can make, and when to leave.' },
  star: 'Star %{direction}',
  unstar: 'Unstar %{direction}',
  next: 'Next %{time}',
  departure: {
    thisMorning: '%{time} this morning',
    today: '%{time} today',
    tomorrow: '%{time} tomorrow',
    onDate: '%{time} on %{date}',
  },
  loading: 'Loading…',
  noTimetable: 'Timetable unavailable',
  noLikelyBoat: 'No boat looks likely soon',
};
