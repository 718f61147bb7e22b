import { AppError } from '../errors';
import type { Command } from '../schemas';
import { assertItemLimits, countOf, mergeItems, splitItems } from './items';
import { exactTotal, guardLowering, ownRecent, ownRecentCount } from './lowering';
import { withMember } from './member-rules';
import { findEditable, saveWithActivity } from './session-record';
import { withPackage } from './start-session';
import { changeStock, priceItem } from './stock-rules';
import type { Work } from './work';

export const changeItems = (work: Work, { targetId, body }: Command<'items'>): void => {
  const before = findEditable(work, targetId);
  const { productId, qty } = body;
  let items;
  if (qty > 0) {
    items = mergeItems([...before.items, priceItem(work, productId, qty)]);
    assertItemLimits(items);
  } else {
    const onBill = countOf(before.items, productId);
    if (onBill < -qty) throw new AppError('wrong_state', `The bill has only ${onBill} of those`);
    // The newest go first, in case the price changed between rounds.
    items = splitItems([...before.items].reverse(), [{ productId, qty: -qty }]).rest.reverse();
    const isUndo = ownRecentCount(ownRecent(work, before, 'item'), productId) >= -qty;
    guardLowering(work, before, { ...before, items }, isUndo);
  }
  changeStock(work, productId, { hold: qty });
  const name = [...items, ...before.items].find((item) => item.productId === productId)?.name;
  const text = `${qty > 0 ? 'Added' : 'Removed'} ${Math.abs(qty)} × ${name}`;
  const entry = { type: 'item', text, subject: productId, count: qty } as const;
  saveWithActivity(work, { ...before, items }, entry);
};

export const countFrames = (work: Work, { targetId, body }: Command<'frames'>): void => {
  const before = findEditable(work, targetId);
  const { count } = body;
  const after = { ...before, framesPlayed: before.framesPlayed + count };
  if (after.framesPlayed < 0) throw new AppError('wrong_state', 'Frames cannot go below zero');
  if (count < 0) {
    guardLowering(work, before, after, ownRecentCount(ownRecent(work, before, 'frames')) >= -count);
  }
  const text = `Frames ${count > 0 ? 'up' : 'down'} to ${after.framesPlayed}`;
  saveWithActivity(work, after, { type: 'frames', text, count });
};

export const changeCustomer = (work: Work, { targetId, body }: Command<'customer'>): void => {
  const before = findEditable(work, targetId);
  const { memberId = before.memberId, guestName = before.guestName } = body;
  let after = { ...before, guestName, players: body.players ?? before.players };
  let text = 'Players or guest changed';
  if (memberId !== before.memberId) {
    if (before.paidAhead.some((payment) => payment.method === 'account')) {
      throw new AppError('wrong_state', "This member's account has already paid towards the bill");
    }
    after = withMember(work, after, memberId);
    text = memberId
      ? `Member attached${after.tier ? ` (${after.tier.name})` : ''}`
      : 'Member removed';
  }
  saveWithActivity(work, after, { type: 'member', text });
};

export const changePackage = (work: Work, { targetId, body }: Command<'package'>): void => {
  const before = findEditable(work, targetId);
  if (before.events.length === 0) throw new AppError('wrong_state', 'This bill has no table time');
  if (body.packageId === before.packageId) {
    throw new AppError('wrong_state', 'The session is already charged that way');
  }
  const after = withPackage(work, before, body.packageId);
  const was = ownRecent(work, before, 'package')[0]?.before;
  const isUndo =
    was === body.packageId ||
    (was === null && exactTotal(work, after) >= exactTotal(work, { ...after, package: null }));
  guardLowering(work, before, after, isUndo);
  const text = after.package ? `Package set to ${after.package.name}` : 'Package removed';
  saveWithActivity(work, after, { type: 'package', text, before: before.packageId });
};
