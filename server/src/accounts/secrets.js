import { hash, randomBytes, randomInt } from 'node:crypto';

// Leaves out the look-alikes 0, O, 1, I and L.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 8;

export const generateToken = () => randomBytes(32).toString('base64url');

export const generateCode = () =>
    Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

export const hashSecret = secret => hash('sha256', secret);
