import { generate } from 'selfsigned';

/** A self-signed certificate for 127.0.0.1, which serves as a client's too. */
export async function makeCertificate(commonName = 'localhost') {
  const { cert, private: key } = await generate([{ name: 'commonName', value: commonName }], {
    keyType: 'ec',
    curve: 'P-256',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  return { cert, key };
}
