import type { Tier } from '@billiard-club/core';

/** Such as "Gold · 20% off table time · Free cue hire". */
export const describeTier = (tier: Tier | null | undefined): string =>
  tier?.active
    ? [
        tier.name,
        Number(tier.discountPct) > 0 && `${Number(tier.discountPct)}% off table time`,
        tier.rights,
      ]
        .filter(Boolean)
        .join(' · ')
    : '';
