import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  trips: 'Viajes',
  app: 'Aplicación',
  places: 'Lugares guardados',
  placeCount: { one: '1 lugar', other: '%{count} lugares' },
  noPlaces: 'Añade tu casa, tu trabajo u otro punto de partida',
  defaultMode: 'Modo de viaje habitual',
  buffer: 'Margen en auto',
  bufferHint: 'Tiempo extra en cada trayecto en auto. Con más margen, sales antes.',
  appearance: 'Tema e idioma',
  theme: 'Tema',
  themes: { system: 'Tema del sistema', light: 'Claro', dark: 'Oscuro', highContrast: 'Alto contraste' },
  language: 'Idioma',
  languages: { system: 'Idioma del sistema', en: 'English', es: 'Español' },
  erase: {
    title: 'Borrar mis datos',
    question: '¿Borrar todo?',
    body: 'Se eliminan tus lugares, favoritas, avisos y ajustes de este teléfono, y tus avisos del servidor de Dockward. No se puede deshacer.',
    confirm: 'Borrar todo',
    failed: 'No se borró nada',
  },
  about: {
    title: 'Privacidad y créditos',
    privacy: 'Privacidad',
    privacyPhone:
      'Dockward no tiene cuentas, anuncios ni analítica. Tus lugares, favoritas y ajustes se quedan en este teléfono.',
    privacyServer:
      'Nuestro servidor recibe tu punto de partida, con precisión de una cuadra, y las direcciones que buscas. Solo guarda el punto de partida de un aviso, y lo borra a más tardar un día después de la salida.',
    credits: 'Créditos',
    policy: 'Política de privacidad',
    operator: 'Sitio de Washington State Ferries',
  },
  credits: {
    ferries: {
      title: 'Ferris, cámaras y tráfico',
      detail: 'Washington State Ferries y el Departamento de Transporte del Estado de Washington.',
    },
    roads: { title: 'Carreteras', detail: '© Colaboradores de OpenStreetMap (ODbL 1.0), con rutas de Valhalla.' },
    transit: {
      title: 'Transporte',
      detail:
        'Las agencias de transporte de la región. Transit scheduling, geographic, and real-time data provided by permission of King County.',
    },
    places: {
      title: 'Direcciones y nombres de lugares',
      detail: 'OpenAddresses, sus fuentes de los condados y el Geographic Names Information System del USGS.',
    },
    chart: {
      title: 'Carta (no apta para navegar)',
      detail:
        'Costa © colaboradores de OpenStreetMap (ODbL 1.0). Lagos Washington y Union: GSHHG, P. Wessel y W. H. F. Smith (LGPL 3.0 o posterior). Poblaciones: GeoNames (CC BY 4.0). Todos con cambios.',
    },
    fonts: {
      title: 'Tipografía e iconos',
      detail: 'Noto Sans y Noto Serif (SIL OFL 1.1). Material Icons (Apache 2.0).',
    },
  },
};
