import type { Branch, Me } from '@billiard-club/core';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { deviceStorage } from '@/stores/device-storage';

interface BranchState {
  /** The last branch picked on this device. Read the current one with `useBranch`. */
  branchId: string | null;
}

export const useBranchStore = create<BranchState>()(
  persist((): BranchState => ({ branchId: null }), {
    name: 'branch',
    storage: deviceStorage(),
    skipHydration: true,
  }),
);

/** Remounts every screen. */
export const switchBranch = (branchId: string): void => void useBranchStore.setState({ branchId });

/** The picked branch if this person may work there, or else their first. */
export const resolveBranch = (me: Me | null, branchId: string | null): Branch | undefined =>
  me?.branches.find((branch) => branch.id === branchId) ?? me?.branches[0];
