import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

/** The SHA-256 fingerprint of "Apple Root CA - G3", which anchors App Store signatures. It expires in 2039. */
export const APPLE_ROOT_FINGERPRINT =
  '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79';

// Apple's root also certifies keys that any developer can hold. These extensions mark the App Store's own chain.
const RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1';
const DEVELOPER_RELATIONS_CA_OID = '1.2.840.113635.100.6.2.1';

const certificateSchema = z.base64().transform((der) => new X509Certificate(Buffer.from(der, 'base64')));
const chainSchema = z.tuple([certificateSchema, certificateSchema, certificateSchema]);

/** Node's X509Certificate does not expose arbitrary extensions. */
function hasExtension(certificate: X509Certificate, oid: string): boolean {
  return new ParsedCertificate(certificate.toString()).getExtension(oid) !== null;
}

function isSignedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt(certificate: X509Certificate, time: number): boolean {
  return Date.parse(certificate.validFrom) <= time && time <= Date.parse(certificate.validTo);
}

/**
 * Returns the payload of a JWS that the App Store signed, and rejects for any other input. The chain must be valid
 * at `signedDate`, because a yearly transaction can outlive its signing certificate.
 */
export async function verifyAppleSignature(jws: string, rootFingerprint: string): Promise<unknown> {
  const chain = chainSchema.parse(decodeProtectedHeader(jws).x5c);
  const [leaf, intermediate, root] = chain;
  const payload = decodeJwt(jws);
  const signedDate = z.number().parse(payload.signedDate);

  const isTrusted =
    root.fingerprint256 === rootFingerprint &&
    isSignedBy(intermediate, root) &&
    isSignedBy(leaf, intermediate) &&
    hasExtension(intermediate, DEVELOPER_RELATIONS_CA_OID) &&
    hasExtension(leaf, RECEIPT_SIGNER_OID) &&
    chain.every((certificate) => isValidAt(certificate, signedDate));
  if (!isTrusted) throw new Error('The x5c header is not an App Store certificate chain');

  await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  return payload;
}
