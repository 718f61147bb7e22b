import { createHash, randomBytes, randomInt } from 'node:crypto';

import { ONE_TIME_CODE_LENGTH } from '@billiard-club/core';
import { hash, verify } from '@node-rs/argon2';

// No 0, O, 1, I or L: codes are read aloud and copied by hand.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const createToken = (): string => randomBytes(32).toString('base64url');

export const createOneTimeCode = (): string =>
  Array.from({ length: ONE_TIME_CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');

/** For random secrets, which need no slow hash. */
export const hashToken = (token: string): string =>
  createHash('sha256').update(token).digest('hex');

/** Argon2id, for what people choose: passwords and PINs. Slow, so keep it out of transactions. */
export const hashSecret = (secret: string): Promise<string> => hash(secret.normalize());

let decoyHash: Promise<string> | undefined;

/** Takes as long when there is no stored hash, so timing does not tell which accounts exist. */
export const verifySecret = async (
  storedHash: string | null | undefined,
  secret: string,
): Promise<boolean> =>
  verify(storedHash ?? (await (decoyHash ??= hashSecret(createToken()))), secret.normalize());
