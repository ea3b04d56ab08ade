import type { routes as english } from '../en/routes';

export const routes: typeof english = {
  favorites: 'Favoritas',
  hint: { title: 'Marca una ruta', body: 'Aquí verás qué barco puedes alcanzar y cuándo salir.' },
  star: 'Marcar como favorita: %{direction}',
  unstar: 'Quitar de favoritas: %{direction}',
  next: 'Próximo %{time}',
  departure: {
    thisMorning: '%{time} (hoy)',
    today: '%{time} (hoy)',
    tomorrow: '%{time} (mañana)',
    onDate: '%{time} (%{date})',
  },
  loading: 'Cargando…',
  noTimetable: 'Horario no disponible',
  noLikelyBoat: 'Ningún barco parece probable por ahora',
};
