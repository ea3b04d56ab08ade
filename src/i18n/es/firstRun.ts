import type { firstRun as english } from '../en/firstRun';

export const firstRun: typeof english = {
  step: 'Paso %{number} de %{total}',
  welcome: {
    title: '¿Llegas al barco?',
    body: 'Dockward convierte el tráfico, el espacio a bordo y los retrasos en tu probabilidad y tu hora de salir.',
  },
  disclaimer: {
    title: 'Dockward no es oficial',
    body: 'No tiene relación con Washington State Ferries. Las probabilidades y las horas son estimaciones. El operador es la autoridad sobre salidas y espacio, así que confirma con él antes de viajar.',
    accept: 'Entendido',
  },
  location: {
    title: '¿Desde dónde sales?',
    body: 'Dockward usa tu ubicación para calcular cuánto tardas en llegar a la terminal. Si prefieres no compartirla, puedes escribir una dirección.',
    foreground: 'Solo con la app abierta',
    foregroundDetail: 'Dockward nunca te sigue en segundo plano.',
    privacy: 'Con precisión de una cuadra',
    privacyDetail: 'Es lo único que sale de tu teléfono. No hay cuentas.',
    continue: 'Continuar',
  },
  startPoint: {
    title: 'Añade un punto de partida',
    body: 'Sin tu ubicación, Dockward necesita saber desde dónde sales. Escribe una dirección o elige un punto en el mapa.',
    skip: 'Solo explorar por ahora',
  },
};
