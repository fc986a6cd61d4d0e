// As much of STUN (RFC 8489) and TURN (RFC 8656) as it takes to try a login.
import { createHash, createHmac, randomBytes } from 'node:crypto';

export const ALLOCATE = 0x003;
export const REFRESH = 0x004;
export const Attribute = {
  username: 0x06,
  integrity: 0x08,
  errorCode: 0x09,
  lifetime: 0x0d,
  realm: 0x14,
  nonce: 0x15,
  requestedTransport: 0x19,
} as const;

const HEADER_BYTES = 20;
const TRANSACTION_ID = [8, HEADER_BYTES] as const;
const MAGIC_COOKIE = 0x2112a442;
const INTEGRITY_BYTES = 24;

export type Attributes = Map<number, Buffer>;

export interface Proof {
  username: string;
  credential: string;
  /** The attributes of the refusal that asked for a login. */
  challenge: Attributes;
}

const padded = (bytes: number): number => Math.ceil(bytes / 4) * 4;

function encodeAttribute(type: number, value: Buffer): Buffer {
  const encoded = Buffer.alloc(4 + padded(value.length));
  encoded.writeUInt16BE(type, 0);
  encoded.writeUInt16BE(value.length, 2);
  value.copy(encoded, 4);
  return encoded;
}

function withHeader(method: number, attributes: Buffer[], bytesToCome = 0): Buffer {
  const message = Buffer.concat([randomBytes(HEADER_BYTES), ...attributes]);
  message.writeUInt16BE(method, 0);
  message.writeUInt16BE(message.length - HEADER_BYTES + bytesToCome, 2);
  message.writeUInt32BE(MAGIC_COOKIE, 4);
  return message;
}

export function encodeRequest(
  method: number,
  [type, value]: [number, Buffer],
  proof?: Proof,
): Buffer {
  const own = encodeAttribute(type, value);
  if (!proof) return withHeader(method, [own]);
  const { username, credential, challenge } = proof;
  const echoed = [Attribute.realm, Attribute.nonce].map((name) =>
    encodeAttribute(name, challenge.get(name) ?? Buffer.alloc(0)),
  );
  const named = encodeAttribute(Attribute.username, Buffer.from(username));
  const message = withHeader(method, [own, named, ...echoed], INTEGRITY_BYTES);
  const realm = String(challenge.get(Attribute.realm));
  const key = createHash('md5').update(`${username}:${realm}:${credential}`).digest();
  const integrity = createHmac('sha1', key).update(message).digest();
  return Buffer.concat([message, encodeAttribute(Attribute.integrity, integrity)]);
}

/** The status is 200 for a success. */
export function decodeReply(message: Buffer): { status: number; attributes: Attributes } {
  if (message.length < HEADER_BYTES || message.readUInt32BE(4) !== MAGIC_COOKIE)
    throw new Error('it is not a TURN server');
  const attributes: Attributes = new Map();
  for (let at = HEADER_BYTES; at + 4 <= message.length;) {
    const length = message.readUInt16BE(at + 2);
    attributes.set(message.readUInt16BE(at), message.subarray(at + 4, at + 4 + length));
    at += 4 + padded(length);
  }
  const [, , hundreds = 2, rest = 0] = attributes.get(Attribute.errorCode) ?? [];
  return { status: hundreds * 100 + rest, attributes };
}

/** A reply repeats its request's transaction id. */
export function isReplyTo(request: Buffer, reply: Buffer): boolean {
  return reply.subarray(...TRANSACTION_ID).equals(request.subarray(...TRANSACTION_ID));
}
