import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

export type PersistedStore<State> = Mutate<StoreApi<State>, [['zustand/persist', unknown]]>;

interface PersistedStoreOptions<State> {
  name: string;
  storage: StateStorage;
  initialState: State;
  /** Entry 0 converts format version 1 to version 2, and so on. Add one whenever `State` changes incompatibly. */
  migrations?: ((storedState: unknown) => unknown)[];
}

/** The store holds `initialState` until `persist.rehydrate()` is called. */
export function createPersistedStore<State>({
  name,
  storage,
  initialState,
  migrations = [],
}: PersistedStoreOptions<State>): PersistedStore<State> {
  return createStore<State>()(
    persist(() => initialState, {
      name,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      version: migrations.length + 1,
      migrate: (storedState, version) =>
        migrations.slice(version - 1).reduce((state, migrateState) => migrateState(state), storedState) as State,
    }),
  );
}
