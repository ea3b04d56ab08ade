import {
  CamerasReply,
  DriveTime,
  type DriveTimeQuery,
  PlacesReply,
  type SailingsQuery,
  SailingsReply,
  type TransitQuery,
  TransitReply,
  VesselsReply,
} from '@dockward/core';

import { createApiClient } from './apiClient';

/** The API's read-only endpoints. Each method rejects with `ApiError`. */
export interface Feeds {
  getSailings(query: SailingsQuery): Promise<SailingsReply>;
  getVessels(): Promise<VesselsReply>;
  getCameras(): Promise<CamerasReply>;
  getDriveTime(query: DriveTimeQuery): Promise<DriveTime>;
  getTransitOptions(query: TransitQuery): Promise<TransitReply>;
  searchPlaces(text: string): Promise<PlacesReply>;
}

export function createFeeds(apiUrl: string): Feeds {
  const sendRequest = createApiClient(apiUrl);
  return {
    getSailings: (query) => sendRequest('/sailings', SailingsReply, { query }),
    getVessels: () => sendRequest('/vessels', VesselsReply),
    async getCameras() {
      const reply = await sendRequest('/cameras', CamerasReply);
      return { ...reply, cameras: reply.cameras.map((camera) => ({ ...camera, imageUrl: apiUrl + camera.imageUrl })) };
    },
    getDriveTime: (query) => sendRequest('/drive-time', DriveTime, { query }),
    getTransitOptions: ({ from, to, arriveBy }) =>
      sendRequest('/transit', TransitReply, { query: { from: `${from.lat},${from.lon}`, to, arriveBy } }),
    searchPlaces: (text) => sendRequest('/places', PlacesReply, { query: { q: text } }),
  };
}
