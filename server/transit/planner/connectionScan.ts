import { CONNECTION, type Connections, NO_STOP } from '../connections';
import type { Footpath, TransferWalks } from '../timetable';
import { BoardingList } from './boardings';
import { type FeedDay, findRun, getArrivalMinute, getDepartureMinute, isSkipped, type Run } from './runs';
import { createScore, getPenalty } from './score';
import { TransferScores } from './transferScores';

/** A rider is at the stop this long before each vehicle leaves. */
export const BOARDING_MARGIN_MIN = 2;

/** A journey starts at most this long before the deadline. */
export const SEARCH_WINDOW_MIN = 180;

const UNSEEN_TRIP = -1;
const INACTIVE_TRIP = -2;
const NO_WALK = -1;

/** The useful boardings at every stop. They do not depend on the origin, so all riders of a sailing share them. */
export interface ScanResult {
  deadlineMinute: number;
  runs: Run[];
  boardings: BoardingList;
  transferWalks: TransferWalks;
  /** By stop: the walk to the terminal, or `NO_WALK`. */
  egressMinutes: Int8Array;
}

/** The score of a last ride that reaches `stop` at `leadMin`. */
export function getEgressScore(egressMinutes: Int8Array, stop: number, leadMin: number): number {
  const walkMin = egressMinutes[stop] ?? NO_WALK;
  return walkMin !== NO_WALK && walkMin <= leadMin ? createScore(leadMin - walkMin, 1, walkMin) : 0;
}

/** Times in a scan are lead times: minutes before the deadline. */
class ConnectionScan {
  readonly runs: Run[] = [];
  readonly boardings: BoardingList;
  /** By run: the best way off the run at the stops scanned so far. */
  private readonly alightScores: number[] = [];
  private readonly alightRows: number[] = [];
  /** By stop: the best score of the boardings found there so far. */
  private readonly boardingScores: Uint16Array;
  private readonly transferScores: TransferScores;
  readonly egressMinutes: Int8Array;
  private leadMin = 0;

  constructor(
    private readonly transferWalks: TransferWalks,
    egress: readonly Footpath[],
    private readonly deadlineMinute: number,
  ) {
    const stopCount = transferWalks.offsets.length - 1;
    this.boardings = new BoardingList(stopCount);
    this.boardingScores = new Uint16Array(stopCount);
    this.transferScores = new TransferScores(stopCount, SEARCH_WINDOW_MIN);
    this.egressMinutes = new Int8Array(stopCount).fill(NO_WALK);
    for (const { stopIndex, walkMin } of egress) this.egressMinutes[stopIndex] = walkMin;
  }

  // The timetable's order holds under realtime updates, since they only move departures earlier and arrivals later.
  scanWindow(days: readonly FeedDay[]): void {
    const states = days.map((day) => ({ day, runIndexes: new Int32Array(day.feed.trips.length).fill(UNSEEN_TRIP) }));
    for (; this.leadMin <= SEARCH_WINDOW_MIN; this.leadMin++) {
      if (this.leadMin > 0) this.transferScores.buildRow(this.leadMin);
      for (const { day, runIndexes } of states) {
        const connections = day.feed.connectionsByMinute[this.deadlineMinute - this.leadMin - day.startMinute];
        if (connections) this.scanMinute(day, runIndexes, connections);
      }
    }
  }

  /** `runIndexes` holds, for each trip of `day`, its index in `runs`, `UNSEEN_TRIP` or `INACTIVE_TRIP`. */
  private scanMinute(day: FeedDay, runIndexes: Int32Array, connections: Connections): void {
    const dayLeadMin = this.deadlineMinute - day.startMinute;
    for (let offset = 0; offset < connections.length; offset += CONNECTION.width) {
      const tripIndex = connections[offset + CONNECTION.tripIndex] ?? 0;
      if (runIndexes[tripIndex] === UNSEEN_TRIP) runIndexes[tripIndex] = this.addRun(day, tripIndex);
      const runIndex = runIndexes[tripIndex] ?? INACTIVE_TRIP;
      if (runIndex === INACTIVE_TRIP) continue;

      const row = connections[offset + CONNECTION.stopTimeRow] ?? 0;
      let fromStop = connections[offset + CONNECTION.fromStop] ?? NO_STOP;
      let toStop = connections[offset + CONNECTION.toStop] ?? NO_STOP;
      let departureLeadMin = this.leadMin;
      let arrivalLeadMin = dayLeadMin - (connections[offset + CONNECTION.arrivalMin] ?? 0);
      const run = day.updates && this.runs[runIndex];
      if (run?.update) {
        if (isSkipped(run, row)) fromStop = NO_STOP;
        if (isSkipped(run, row + 1)) toStop = NO_STOP;
        departureLeadMin = this.deadlineMinute - getDepartureMinute(run, row);
        arrivalLeadMin = this.deadlineMinute - getArrivalMinute(run, row + 1);
      }
      if (toStop !== NO_STOP && arrivalLeadMin >= 0)
        this.relaxAlighting(runIndex, row + 1, day.stopOffset + toStop, arrivalLeadMin);
      if (fromStop !== NO_STOP) this.relaxBoarding(runIndex, row, day.stopOffset + fromStop, departureLeadMin);
    }
  }

  private addRun(day: FeedDay, tripIndex: number): number {
    const run = findRun(day, tripIndex);
    if (!run) return INACTIVE_TRIP;
    this.alightScores.push(0);
    this.alightRows.push(0);
    return this.runs.push(run) - 1;
  }

  private relaxAlighting(runIndex: number, row: number, stop: number, leadMin: number): void {
    const score = Math.max(
      getEgressScore(this.egressMinutes, stop, leadMin),
      this.transferScores.getScore(leadMin, stop),
    );
    // On a tie the earlier stop wins, so that a rider never rides past a transfer and back.
    if (score < (this.alightScores[runIndex] ?? 0)) return;
    this.alightScores[runIndex] = score;
    this.alightRows[runIndex] = row;
  }

  private relaxBoarding(runIndex: number, boardRow: number, stop: number, leadMin: number): void {
    const score = this.alightScores[runIndex] ?? 0;
    if (score <= (this.boardingScores[stop] ?? 0)) return;
    this.boardings.append({ stop, leadMin, score, runIndex, boardRow, alightRow: this.alightRows[runIndex] ?? 0 });
    // A vehicle that runs early does not dominate the departures that are still to be scanned.
    if (leadMin === this.leadMin) this.boardingScores[stop] = score;

    const { offsets, stopIndexes, walkMinutes } = this.transferWalks;
    for (let walk = offsets[stop] ?? 0; walk < (offsets[stop + 1] ?? 0); walk++) {
      const walkMin = walkMinutes[walk] ?? 0;
      const readyLeadMin = leadMin + BOARDING_MARGIN_MIN + walkMin;
      this.transferScores.raiseScore(readyLeadMin, stopIndexes[walk] ?? 0, score - getPenalty(1, walkMin));
    }
  }
}

/** Runs a profile Connection Scan backwards from `deadlineMinute`, towards the stops of `egress`. */
export function scanConnections(
  days: readonly FeedDay[],
  transferWalks: TransferWalks,
  egress: readonly Footpath[],
  deadlineMinute: number,
): ScanResult {
  const scan = new ConnectionScan(transferWalks, egress, deadlineMinute);
  scan.scanWindow(days);
  const { runs, boardings, egressMinutes } = scan;
  return { deadlineMinute, runs, boardings, transferWalks, egressMinutes };
}
