import { subscribe } from 'node:diagnostics_channel';
import { setImmediate } from 'node:timers/promises';

import { getDownloadFault } from './faultSchedule';

/**
 * Keeps the server's timetable downloads in step with the stopped clock, and gives each its fault.
 * They run in a child process that no job waits for.
 */
export function controlTimetableDownloads(agency) {
  const spawnedProcesses = [];
  let downloadCount = 0;
  let downloadEnded;
  let reportHang;
  let hangStarted;

  subscribe('child_process', ({ process: child }) => {
    spawnedProcesses.push({ child, closed: new Promise((resolve) => child.once('close', resolve)) });
  });
  agency.addHangListener('transitTimetable', () => reportHang());

  return {
    /** Ends a download that has hung for a step, which is longer than its timeout, and sets the next fault. */
    async prepareStep() {
      agency.dropHangingRequests();
      await downloadEnded;
      agency.setFault('transitTimetable', getDownloadFault(downloadCount));
      hangStarted = new Promise((resolve) => (reportHang = resolve));
    },

    /** Waits until this step's download has ended or hangs. Resolves with its fault, or undefined if none started. */
    async waitForDownload() {
      const refresh = spawnedProcesses.splice(0).find(({ child }) => child.spawnargs.join().includes('refreshProcess'));
      if (!refresh) return undefined;
      downloadEnded = refresh.closed.then(() => setImmediate());
      await Promise.race([downloadEnded, hangStarted]);
      return { kind: getDownloadFault(downloadCount++) };
    },
  };
}
