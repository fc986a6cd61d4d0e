import type { DeviceKind, Language, Role } from '@portal/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { doctors } from './directory';
import { persons } from './people';

/** An identified patient has `personId`, an identified doctor `doctorId`, and nobody has both. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    phone: text().notNull().unique(),
    role: text().$type<Role>().notNull(),
    personId: text()
      .unique()
      .references(() => persons.id),
    doctorId: text()
      .unique()
      .references(() => doctors.id),
    /** Identified against a record that listed no phone. */
    linkedWithoutPhone: boolean().notNull().default(false),
    unlinkedAt: instant(),
    /** The last identification, or sign-in that needed none. Null while the account is not linked. */
    provedAt: instant(),
    /** Everyone whom the linked person has been seen to act for, also where that has ended. */
    dependantIds: text().array().notNull().default([]),
    language: text().$type<Language>().notNull(),
    pushToken: text(),
    lastSeenAt: instant().notNull(),
    deletionRequestedAt: instant(),
  },
  (table) => [
    index('users_linked_by_last_use')
      .on(table.lastSeenAt)
      .where(sql`person_id is not null or doctor_id is not null`),
    index('users_unlinked_by_last_use')
      .on(table.lastSeenAt)
      .where(sql`person_id is null and doctor_id is null`),
  ],
);
export type UserRow = typeof users.$inferSelect;

/** One sign-in. Deleting it ends its tokens. */
export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text().$type<DeviceKind>().notNull().default('unknown'),
    /** Whether it may act as the person to whom the account is linked. */
    identified: boolean().notNull().default(false),
    /** For one that a code alone identified: when it is signed out, unless a new proof comes first. */
    trustedUntil: instant(),
    signedInAt: instant().notNull(),
    /** That of its newest refresh token. */
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

const tokenColumns = {
  hash: text().primaryKey(),
  deviceId: uuid()
    .notNull()
    .references(() => devices.id, { onDelete: 'cascade' }),
  expiresAt: instant().notNull(),
};

export const accessTokens = pgTable('access_tokens', tokenColumns, (table) => [
  index().on(table.deviceId),
  index().on(table.expiresAt),
]);

/** A replaced token is kept until it expires, so that its reuse is noticed. */
export const refreshTokens = pgTable(
  'refresh_tokens',
  { ...tokenColumns, firstUsedAt: instant() },
  (table) => [index().on(table.deviceId), index().on(table.expiresAt)],
);

/** The unused codes of the last hour. Only a number's newest can be used. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: uuid().primaryKey(),
    phoneHash: text().notNull(),
    codeHash: text().notNull(),
    /** The network address that it counts against. Null for a code that could not be sent. */
    addressHash: text(),
    guesses: integer().notNull().default(0),
    sentAt: instant().notNull(),
  },
  (table) => [
    index().on(table.phoneHash, table.sentAt),
    index().on(table.addressHash, table.sentAt),
    index().on(table.sentAt),
  ],
);

/** Codes sent to foreign numbers this hour: all of them, or those of one network address. */
export const codeTallies = pgTable(
  'code_tallies',
  { key: text().primaryKey(), count: integer().notNull(), expiresAt: instant().notNull() },
  (table) => [index().on(table.expiresAt)],
);

/** One failed identification, counted against the hash of a phone or of a national ID. */
export const identificationFailures = pgTable(
  'identification_failures',
  {
    key: text().notNull(),
    /** True for the failure that set a lock, which lasts until it expires. */
    locks: boolean().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.key), index().on(table.expiresAt)],
);
