import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToUtf8, concatBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { base64urlnopad } from '@scure/base';
import { getRandomValues } from 'expo-crypto';

const SECRET_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 24;

/** Returns 256 random bits as base64url. Unlike getRandomBytes, getRandomValues never falls back to Math.random. */
export function generateSecret(): string {
  return base64urlnopad.encode(getRandomValues(new Uint8Array(SECRET_BYTE_COUNT)));
}

/** Returns the SHA-256 digest of `text` as base64url. */
export function hashText(text: string): string {
  return base64urlnopad.encode(sha256(utf8ToBytes(text)));
}

export function encryptText(plaintext: string, secret: string): string {
  const nonce = getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
  const ciphertext = xchacha20poly1305(base64urlnopad.decode(secret), nonce).encrypt(utf8ToBytes(plaintext));
  return base64urlnopad.encode(concatBytes(nonce, ciphertext));
}

/** Throws if `encryptedText` is damaged or was encrypted with another secret. */
export function decryptText(encryptedText: string, secret: string): string {
  const bytes = base64urlnopad.decode(encryptedText);
  const cipher = xchacha20poly1305(base64urlnopad.decode(secret), bytes.subarray(0, NONCE_BYTE_COUNT));
  return bytesToUtf8(cipher.decrypt(bytes.subarray(NONCE_BYTE_COUNT)));
}
