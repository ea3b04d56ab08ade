import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { showToast } from './toast';

/** Version of the on-device storage format. A schema change needs an increment, a migration and a test. */
const FORMAT_VERSION = 1;

/** A `cache` store can be refetched. A `userData` store cannot. */
type StoreKind = 'cache' | 'userData';

const registry: { kind: StoreKind; hydrateState(): unknown; resetState(): void }[] = [];

const storage = {
  getItem: (key: string) => AsyncStorage.getItem(key),
  removeItem: (key: string) => AsyncStorage.removeItem(key),
  setItem: (key: string, value: string) =>
    AsyncStorage.setItem(key, value).catch(() => showToast({ key: 'common.saveFailed', tone: 'danger' })),
};

/**
 * Creates a zustand store persisted under its own key, so corruption in one store cannot affect another.
 * Only the fields in `schemas` are persisted. A field that fails validation falls back to `initialState`.
 */
export function createPersistedStore<State extends object>(
  name: string,
  kind: StoreKind,
  initialState: State,
  schemas: { [Field in keyof State]?: z.ZodType<State[Field]> },
) {
  const fields = Object.keys(schemas) as (keyof State)[];

  function pickPersistedFields(state: State): Partial<State> {
    const picked: Partial<State> = {};
    for (const field of fields) picked[field] = state[field];
    return picked;
  }

  function parsePersistedFields(stored: Partial<State> | undefined): Partial<State> {
    const parsed: Partial<State> = {};
    for (const field of fields) parsed[field] = schemas[field]?.catch(initialState[field]).parse(stored?.[field]);
    return parsed;
  }

  const useStore = create<State>()(
    persist(() => initialState, {
      name: `dockward.${name}`,
      version: FORMAT_VERSION,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      partialize: pickPersistedFields,
      merge: (stored, current) => ({ ...current, ...parsePersistedFields(stored as Partial<State> | undefined) }),
    }),
  );
  registry.push({
    kind,
    hydrateState: useStore.persist.rehydrate,
    resetState: () => useStore.setState(pickPersistedFields(initialState)),
  });
  return useStore;
}

/** Creates an array schema that drops invalid items instead of rejecting the whole array. */
export function createLenientArraySchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(itemSchema.nullable().catch(null)).transform((items) => items.filter((item) => item !== null));
}

/** Loads every store from AsyncStorage. Never rejects. A write before it resolves overwrites the stored state. */
export async function hydrateStores(): Promise<void> {
  await Promise.all(registry.map(({ hydrateState }) => hydrateState()));
}

/** Resets the persisted fields of all stores of the given `kinds`. */
export function resetStores(...kinds: StoreKind[]): void {
  for (const store of registry) {
    if (kinds.includes(store.kind)) store.resetState();
  }
}
