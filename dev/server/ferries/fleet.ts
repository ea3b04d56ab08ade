/** The operator's boats, with its ids and the cars that each holds. */
export const FLEET = {
  Cathlamet: { id: 1, cars: 124 },
  Chelan: { id: 2, cars: 124 },
  Chetzemoka: { id: 65, cars: 64 },
  Chimacum: { id: 74, cars: 144 },
  Issaquah: { id: 15, cars: 124 },
  Kaleetan: { id: 17, cars: 144 },
  Kennewick: { id: 52, cars: 64 },
  Kitsap: { id: 18, cars: 124 },
  Kittitas: { id: 19, cars: 124 },
  Puyallup: { id: 25, cars: 202 },
  Salish: { id: 66, cars: 64 },
  Samish: { id: 69, cars: 144 },
  Sealth: { id: 28, cars: 90 },
  Spokane: { id: 30, cars: 188 },
  Suquamish: { id: 75, cars: 144 },
  Tacoma: { id: 32, cars: 202 },
  Tillikum: { id: 33, cars: 87 },
  Tokitae: { id: 68, cars: 144 },
  'Walla Walla': { id: 36, cars: 188 },
  Wenatchee: { id: 37, cars: 202 },
  Yakima: { id: 38, cars: 144 },
};

export type VesselName = keyof typeof FLEET;

/** The operator sells a little less than the deck holds: 197 of the Tacoma's 202. */
export function driveUpCapacity(vessel: VesselName): number {
  return Math.round(FLEET[vessel].cars * 0.975);
}
