import * as argon2 from '@node-rs/argon2';
import { Refusal } from '@rekan/rules/refusal';
import { once } from 'es-toolkit';
import { generateToken } from './secrets.js';

// Keyboards encode the same accented character in different ways.
const normalizePassword = password => password.normalize('NFKC');

const getUnknownAccountHash = once(() => argon2.hash(generateToken()));

/** Returns the Argon2id hash of `password`, or throws a Refusal for `field` if it is a common one. */
export const hashNewPassword = async (password, field = 'password') => {
    const { dictionary } = await import('@zxcvbn-ts/language-common');
    if (dictionary['passwords-common'].includes(normalizePassword(password).toLowerCase())) {
        throw new Refusal('common_password', { field });
    }
    return argon2.hash(normalizePassword(password));
};

/** Takes equally long when `passwordHash` is undefined, so timing does not reveal which accounts exist. */
export const verifyPassword = async (passwordHash, password) =>
    argon2.verify(passwordHash ?? (await getUnknownAccountHash()), normalizePassword(password));
