import { z } from 'zod';
import { endpoint, pageOf, pageQuery } from '../endpoint';
import { CodeInput, DayInput, NationalIdInput, PhoneInput } from '../input';
import { Doctor, idParams, Instant, Language, Person, Relation, Role } from '../model';

export const User = z.object({
  id: z.string(),
  phone: z.string(),
  role: Role,
  identified: z.boolean(),
  personId: z.string().nullable(),
  pushToken: z.string().nullable(),
  deletionRequestedAt: Instant.nullable(),
});
export type User = z.infer<typeof User>;

export const Me = User.extend({
  /** The server's clock, which "today" and date presets follow. */
  now: Instant,
  person: Person.nullable(),
  associations: z.array(z.object({ relation: Relation, person: Person })),
  /** `associations` is empty only because the national system cannot confirm them now. */
  associationsUnavailable: z.boolean().optional(),
  doctor: Doctor.nullable(),
  emergencyNumber: z.string(),
});
export type Me = z.infer<typeof Me>;

export const SignedIn = z.object({
  accessToken: z.string(),
  /** Left out when the client asked for the cookie. */
  refreshToken: z.string().optional(),
  user: User,
});
export type SignedIn = z.infer<typeof SignedIn>;

export const DeviceKind = z.enum(['android', 'ios', 'browser', 'unknown']);
export type DeviceKind = z.infer<typeof DeviceKind>;

export const Device = z.object({
  id: z.string(),
  kind: DeviceKind,
  /** The one that is calling. */
  current: z.boolean(),
  /** False while it has only a code, and so sees nothing of the account. */
  identified: z.boolean(),
  signedInAt: Instant,
});
export type Device = z.infer<typeof Device>;

/** Without `refreshToken`, the cookie is read. */
const refreshBody = z.object({ refreshToken: z.string().max(200).optional() });

export const accountsApi = {
  sendCode: endpoint({
    method: 'POST',
    path: '/auth/otp',
    audience: 'public',
    summary: 'Send a one-time code by SMS',
    body: z.object({ phone: PhoneInput }),
    reply: z.object({ resendInSeconds: z.int() }),
  }),
  verifyCode: endpoint({
    method: 'POST',
    path: '/auth/verify',
    audience: 'public',
    summary: 'Sign in with the code',
    body: z.object({
      phone: PhoneInput,
      code: CodeInput,
      cookie: z.boolean().default(false),
      /** How the device is named in the account’s list. */
      deviceKind: DeviceKind.optional(),
    }),
    reply: SignedIn,
  }),
  refresh: endpoint({
    method: 'POST',
    path: '/auth/refresh',
    audience: 'public',
    summary: 'Exchange a refresh token for new tokens',
    body: refreshBody,
    reply: SignedIn,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/sign-out',
    audience: 'public',
    summary: 'End this device’s sign-in',
    body: refreshBody,
  }),
  identify: endpoint({
    method: 'POST',
    path: '/identify',
    audience: 'account',
    summary: 'Match the caller with the national record',
    body: z.object({ nationalId: NationalIdInput, birthDate: DayInput }),
    reply: Person,
  }),
  getMe: endpoint({
    method: 'GET',
    path: '/me',
    audience: 'account',
    summary: 'The caller, and the people they act for',
    reply: Me,
  }),
  updateMe: endpoint({
    method: 'PUT',
    path: '/me',
    audience: 'account',
    summary: 'Save the language of text messages, or the push token',
    body: z.object({
      language: Language.optional(),
      pushToken: z
        .string()
        .regex(/^[\x21-\x7e]{1,200}$/)
        .nullable()
        .optional(),
    }),
  }),
  listDevices: endpoint({
    method: 'GET',
    path: '/me/devices',
    audience: 'identified',
    summary: 'The devices that are signed in to the account, newest first',
    query: z.object(pageQuery),
    reply: pageOf(Device),
  }),
  signOutDevice: endpoint({
    method: 'DELETE',
    path: '/me/devices/:id',
    audience: 'identified',
    summary: 'Sign out one device',
    params: idParams,
  }),
  signOutOthers: endpoint({
    method: 'POST',
    path: '/me/devices/sign-out-others',
    audience: 'identified',
    summary: 'Sign out every device but the caller’s, and list what remains',
    reply: pageOf(Device),
  }),
};
