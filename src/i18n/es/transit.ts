import type { transit as english } from '../en/transit';

export const transit: typeof english = {
  title: 'A la terminal de %{terminal}',
  ferryTo: 'Barco a %{terminal}',
  now: 'Ahora',
  cutoff: 'Cierre para pasajeros',
  options: 'Elige tu conexión',
  yourConnection: 'Tu conexión',
  seeOptions: 'Opciones de transporte',
  line: { bus: 'Autobús %{line}', rail: '%{line}', waterTaxi: 'Taxi acuático %{line}', walk: 'Todo a pie' },
  leaveAndArrive: 'salida %{leave}, llegada %{arrive}',
  leaveByOrEarly: 'Salir: %{time}. Sal antes: %{earlyTime}',
  walkTotal: '%{duration} a pie',
  transfers: { zero: 'Directo', one: '1\u00a0transbordo', other: '%{count}\u00a0transbordos' },
  spare: '%{duration} de margen',
  tightSpare: 'Solo %{duration} de margen',
  noSpare: 'Sin margen',
  leg: {
    walkToStop: 'Camina %{duration} hasta %{stop}',
    walkToTerminal: 'Camina %{duration} hasta la terminal',
    toward: 'Hacia %{headsign}',
    board: 'Sube en %{stop}',
    alight: 'Baja en %{stop}, %{time}',
    late: 'Lleva %{minutes}\u00a0min de retraso',
    onTime: 'A tiempo',
  },
  lateNote: 'Un autobús o tren con retraso puede recuperar tiempo, así que llega a la parada a la hora prevista.',
  method:
    'Los horarios incluyen 2 minutos en la parada antes de cada viaje. Los tramos a pie son estimados. Confirma con el operador.',
  credit: 'Horarios: %{agencies}.',
  stale: 'Horarios de transporte de %{age}',
  expired: {
    title: 'Pueden faltar conexiones',
    body: 'Dockward no tiene los horarios de %{agencies} para ese día.',
  },
  noStop: {
    title: 'No hay paradas cerca de tu punto de partida',
    body: 'Dockward no conoce ninguna parada a menos de 25 minutos a pie. Prueba a salir desde una estación o un estacionamiento de transbordo.',
  },
  driving: {
    title: 'Este viaje está en modo Auto',
    body: 'Cambia a Transporte para ver los autobuses, trenes y taxis acuáticos que llegan a esta salida.',
    action: 'Cambiar a Transporte',
  },
};
