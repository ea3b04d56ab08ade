import type { cameras as english } from '../en/cameras';

export const cameras: typeof english = {
  filterLabel: 'Terminal',
  allTerminals: 'Todas',
  atTerminal: 'Cámaras en %{terminal}',
  open: 'Abrir cámaras',
  takenAt: 'Tomada: %{time}',
  takenAgo: 'Tomada %{age}',
  timeUnknown: 'Hora desconocida',
  stale: 'Antigua',
  imageError: 'Imagen no disponible',
  feedError: 'Cámaras no disponibles',
  fullScreenHint: 'Abre la imagen en pantalla completa',
  previous: 'Cámara anterior',
  next: 'Cámara siguiente',
  position: '%{number} de %{total}',
  empty: { title: 'No hay cámaras aquí', body: 'El operador no tiene ahora ninguna cámara activa en esta terminal.' },
};
