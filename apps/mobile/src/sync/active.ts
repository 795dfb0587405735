import { create } from 'zustand';
import type { SyncEngine } from './engine';

/** The signed-in user's engine. Components reach it through the hooks, and other code through the actions. */
export const useActiveEngine = create<{ engine: SyncEngine | null }>(() => ({ engine: null }));
