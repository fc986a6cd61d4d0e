/** A TURN server that checks logins against a shared secret. */
export interface RelaySettings {
  urls: string[];
  secret: string;
}

/** A certificate and its private key, in PEM. */
export interface Certificate {
  cert: string;
  key: string;
}

/** How the portal proves itself at the national system's token endpoint, by OAuth's names for it. */
export type EhealthLogin =
  | { login: 'client_secret_post' | 'client_secret_basic'; clientSecret: string }
  | { login: 'private_key_jwt'; clientSecret?: never; signingKey: string; signingKeyId: string }
  | { login: 'tls_client_auth'; clientSecret?: never };

/** What the portal needs to know, once it has been read from the environment or set by the demo. */
export interface Settings {
  /** The key with which codes and tokens are hashed. Changing it signs everyone out. */
  secret: string;
  /**
   * The addresses at which users reach the portal. The first is the fallback for a request that
   * came to another.
   */
  origins: string[];
  /** Whether users reach the portal over TLS: everywhere but in the demo. */
  secure: boolean;
  /** Addresses of the proxies whose forwarding headers are believed. */
  trustedProxies: string[];
  identifyWithoutPhone: boolean;
  emergencyNumber: string;
  help: { supportPhone: string | null; privacyUrl: string | null };
  /** How video calls travel. `direct` shows each side the other's address, so only the demo uses it. */
  video: RelaySettings | 'direct' | 'off';
  limits: {
    requestsPerAddressPerMinute: number;
    requestsPerAccountPerMinute: number;
    codesPerAddressPerHour: number;
    foreignCodesPerHour: number;
  };
  ehealth: EhealthLogin & {
    baseUrl: string;
    tokenUrl: string;
    clientId: string;
    scope?: string;
    /** A TLS client certificate, presented on every call whichever login is used. */
    clientCertificate?: Certificate;
    nationalIdSystem: string;
  };
  bank: {
    baseUrl: string;
    userName: string;
    password: string;
    /** The second login, which the bank issues for paying with saved cards. */
    bindingUserName: string;
    bindingPassword: string;
  };
  sms: { url: string; userName: string; password: string; sender: string };
}
