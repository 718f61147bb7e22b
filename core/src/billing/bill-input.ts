import type { Amount } from '../money/amount';
import type { PeakWindow } from './peak-windows';

export interface BillRate {
  id: string;
  revision?: number;
  perHour: Amount;
  billingStepMin: number;
  minimumMin: number;
  graceMin?: number;
  peakRules: readonly PeakWindow[];
}

export interface BillEvent {
  type: 'start' | 'pause' | 'resume' | 'transfer' | 'stop';
  at: string;
  rateId?: string;
  /** Tells two copies of one rate apart, when a session returns to it after an edit. */
  rateRevision?: number;
}

export interface BillPackage {
  kind: 'time_block' | 'frames';
  minutes: number;
  price: Amount;
  frames?: number | null;
}

export interface BillInput {
  timeZone: string;
  roundTo?: Amount;
  rates: readonly BillRate[];
  /** Empty for a walk-in sale. */
  events: readonly BillEvent[];
  /** The instant at which a session that has not stopped is billed. */
  now: string;
  items?: readonly { qty: number; unitPrice: Amount }[];
  tier?: { discountPct?: string; rateOverrides?: Record<string, Amount> } | null;
  package?: BillPackage | null;
  framesPlayed?: number;
  manualDiscount?: Amount;
}
