import type { NoticeKind, TripObstacle } from '../model/reminders';
import type { Language } from '../model/rider';
import type { TransitMode } from '../model/transit';
import type { LeaveEarlyReason } from '../rules/leaveEarly';
import type { Band } from '../rules/odds';

/** Sentence templates for notices. Every `time` argument is already formatted. */
export interface NoticeMessages {
  titles: Record<NoticeKind, string>;
  sailing(time: string, from: string, to: string): string;
  leaveNow: string;
  leaveBy(time: string): string;
  previousTime(time: string): string;
  missedTime(time: string): string;
  normalLeaveBy(time: string): string;
  leaveEarlyNow: string;
  leaveEarlyBy(time: string): string;
  leaveEarlyReasons: Record<LeaveEarlyReason, string>;
  connections: Record<TransitMode, (line: string) => string>;
  delay(minutes: number): string;
  delayEnded: string;
  cutoff(minutes: number): string;
  driveTime(minutes: number): string;
  bands: Record<Band, string>;
  timeOnly: string;
  dataTime(time: string): string;
  obstacles: Record<TripObstacle, string>;
  cancelled: string;
  restored: string;
  nextSailing(time: string): string;
  noNextSailing: string;
}

const english: NoticeMessages = {
  titles: {
    timeToLeave: 'Time to leave',
    windowChanged: 'Window changed',
    leaveEarly: 'Leave early',
    cancelled: 'Sailing cancelled',
    restored: 'Sailing back on',
    cancelledAgain: 'Window changed',
  },
  sailing: (time, from, to) => `${time} ${from} to ${to}`,
  leaveNow: 'leave now',
  leaveBy: (time) => `leave by ${time}`,
  previousTime: (time) => `was ${time}`,
  missedTime: (time) => `leave-by was ${time}`,
  normalLeaveBy: (time) => `Normal leave-by is ${time}`,
  leaveEarlyNow: 'Safer to leave now',
  leaveEarlyBy: (time) => `Leave early, by ${time}`,
  leaveEarlyReasons: {
    filling: 'as the deck is filling',
    usuallyFills: 'as this sailing usually fills',
    peakAdvice: 'as lines are long at peak hours',
    mayRecover: 'as the boat may make up time',
  },
  connections: {
    bus: (line) => `Take bus ${line}`,
    rail: (line) => `Take the train (${line})`,
    waterTaxi: (line) => `Take the water taxi (${line})`,
    walk: () => 'Walk to the terminal',
  },
  delay: (minutes) => `The boat is ${minutes} min late`,
  delayEnded: 'The boat is back on time',
  cutoff: (minutes) => `Drivers should now arrive ${minutes} min ahead`,
  driveTime: (minutes) => `The drive is now ${minutes} min`,
  bands: { likely: 'Likely', tight: 'Tight', unlikely: 'Unlikely' },
  timeOnly: 'time odds only',
  dataTime: (time) => `Data from ${time}`,
  obstacles: { noConnection: 'no connection gets you there in time', noCars: 'this sailing no longer takes cars' },
  cancelled: 'cancelled',
  restored: 'The cancellation was withdrawn',
  nextSailing: (time) => `The next boat is at ${time}`,
  noNextSailing: 'No later boat is scheduled that day',
};

/** Spanish uses the singular article for one o'clock only. */
function addSpanishArticle(time: string): string {
  return `${/^0?1:/.test(time) ? 'la' : 'las'} ${time}`;
}

const spanish: NoticeMessages = {
  titles: {
    timeToLeave: 'Hora de salir',
    windowChanged: 'Cambió tu hora de salir',
    leaveEarly: 'Sal antes',
    cancelled: 'Salida cancelada',
    restored: 'Salida restablecida',
    cancelledAgain: 'Tu salida cambió',
  },
  sailing: (time, from, to) => `${time} de ${from} a ${to}`,
  leaveNow: 'sal ahora',
  leaveBy: (time) => `sal antes de ${addSpanishArticle(time)}`,
  previousTime: (time) => `era a ${addSpanishArticle(time)}`,
  missedTime: (time) => `debías salir a ${addSpanishArticle(time)}`,
  normalLeaveBy: (time) => `Lo normal sería salir a ${addSpanishArticle(time)}`,
  leaveEarlyNow: 'Mejor sal ahora',
  leaveEarlyBy: (time) => `Mejor sal a ${addSpanishArticle(time)}`,
  leaveEarlyReasons: {
    filling: 'porque la cubierta se está llenando',
    usuallyFills: 'porque esta salida suele llenarse',
    peakAdvice: 'porque hay filas largas en hora pico',
    mayRecover: 'porque el barco puede recuperar tiempo',
  },
  connections: {
    bus: (line) => `Toma el autobús ${line}`,
    rail: (line) => `Toma el tren (${line})`,
    waterTaxi: (line) => `Toma el taxi acuático (${line})`,
    walk: () => 'Camina a la terminal',
  },
  delay: (minutes) => `El barco lleva ${minutes} min de retraso`,
  delayEnded: 'El barco vuelve a ir a tiempo',
  cutoff: (minutes) => `Ahora los autos deben llegar ${minutes} min antes`,
  driveTime: (minutes) => `El trayecto ahora dura ${minutes} min`,
  bands: { likely: 'Probable', tight: 'Justo', unlikely: 'Difícil' },
  timeOnly: 'solo cuenta el tiempo',
  dataTime: (time) => `Datos de ${addSpanishArticle(time)}`,
  obstacles: { noConnection: 'ninguna conexión llega a tiempo', noCars: 'esta salida ya no lleva autos' },
  cancelled: 'cancelada',
  restored: 'Se retiró la cancelación',
  nextSailing: (time) => `El próximo barco sale a ${addSpanishArticle(time)}`,
  noNextSailing: 'No hay más barcos programados ese día',
};

export const NOTICE_MESSAGES: Record<Language, NoticeMessages> = { en: english, es: spanish };
