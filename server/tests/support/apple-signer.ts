import { subtle, X509Certificate, type webcrypto } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

export const LEAF_EXPIRY = new Date('2090-01-01');

type ChainLink = Awaited<ReturnType<typeof issueCertificate>>;

async function issueCertificate(
  subject: string,
  options: { isCa: boolean; oid?: string; issuer?: { subject: string; privateKey: webcrypto.CryptoKey } },
) {
  const keys = await subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const { privateKey } = keys;
  const issuer = options.issuer ?? { subject, privateKey };
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer.subject,
    notBefore: new Date('2020-01-01'),
    notAfter: options.isCa ? new Date('2099-01-01') : LEAF_EXPIRY,
    publicKey: keys.publicKey,
    signingKey: issuer.privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      new BasicConstraintsExtension(options.isCa),
      ...(options.oid ? [new Extension(options.oid, false, ASN1_NULL)] : []),
    ],
  });
  return { subject, privateKey, der: certificate.toString('base64') };
}

/** Creates a certificate chain shaped like the App Store's, and a function that signs payloads with it. */
export async function createAppleSigner({
  root = undefined as ChainLink | undefined,
  intermediateOid = '1.2.840.113635.100.6.2.1',
  isIntermediateCa = true,
  leafOid = '1.2.840.113635.100.6.11.1',
} = {}) {
  root ??= await issueCertificate('CN=Root', { isCa: true });
  const intermediate = await issueCertificate('CN=CA', { isCa: isIntermediateCa, oid: intermediateOid, issuer: root });
  const leaf = await issueCertificate('CN=Signer', { isCa: false, oid: leafOid, issuer: intermediate });
  const chain = [leaf.der, intermediate.der, root.der];

  return {
    root,
    chain,
    rootFingerprint: new X509Certificate(Buffer.from(root.der, 'base64')).fingerprint256,
    sign: (payload: object, x5c = chain) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
