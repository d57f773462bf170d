import { KeyObject, webcrypto } from 'node:crypto';

import {
  BasicConstraintsExtension,
  Extension,
  type X509Certificate,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { SignJWT } from 'jose';

import { DAY_MS } from '../../src/domain/time/duration';
import type { Interval } from '../../src/domain/time/timestamp';

const KEY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
/** Apple's verifier requires these marker extensions. */
const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = new Uint8Array([5, 0]);
const VALIDITY_MS = 365 * DAY_MS;

interface Signer {
  certificate: X509Certificate;
  privateKey: CryptoKey;
}

export interface CertificateChain {
  /** DER-encoded. */
  rootCertificate: Buffer;
  /** Returns a JWS in the App Store's format, with the chain in its `x5c` header. */
  signPayload(payload: object): Promise<string>;
}

/** Generates a root, an intermediate and a leaf in the shape of Apple's signing chain. */
export async function generateCertificateChain(
  validity: Interval = { startAt: Date.now() - VALIDITY_MS, endAt: Date.now() + VALIDITY_MS },
): Promise<CertificateChain> {
  const authority = new BasicConstraintsExtension(true);
  const root = await createSigner('Root', null, validity, [authority]);
  const intermediate = await createSigner('Intermediate', root, validity, [
    authority,
    new Extension(INTERMEDIATE_MARKER_OID, false, ASN1_NULL),
  ]);
  const leaf = await createSigner('Leaf', intermediate, validity, [
    new Extension(LEAF_MARKER_OID, false, ASN1_NULL),
  ]);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  const signingKey = KeyObject.from(leaf.privateKey);
  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    signPayload: (payload) =>
      new SignJWT({ ...payload }).setProtectedHeader({ alg: 'ES256', x5c }).sign(signingKey),
  };
}

async function createSigner(
  name: string,
  issuer: Signer | null,
  validity: Interval,
  extensions: Extension[],
): Promise<Signer> {
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(KEY_ALGORITHM, true, [
    'sign',
    'verify',
  ]);
  const subject = `CN=Fake App Store ${name}`;
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date(validity.startAt),
    notAfter: new Date(validity.endAt),
    signingAlgorithm: KEY_ALGORITHM,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    extensions,
  });
  return { certificate, privateKey };
}
