import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import { KJUR } from 'jsrsasign';

// Apple's library requires these extensions on the intermediate and the leaf.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = { null: '' };
const CA_EXTENSION = { extname: 'basicConstraints', cA: true };

export function generatePemKeyPair() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function issueCertificate(name, extensions, issuer?) {
  const { publicKey, privateKey } = generatePemKeyPair();
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '20200101000000Z',
    notafter: '20990101000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { name, privateKey, der: new X509Certificate(certificate.getPEM()).raw };
}

export function encodeJwsSegment(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Generates a chain with the structure of Apple's. It names no OCSP responder. */
export function createCertificateChain() {
  const root = issueCertificate('Test Root', [CA_EXTENSION]);
  const intermediateExtensions = [CA_EXTENSION, { extname: INTERMEDIATE_OID, extn: ASN1_NULL }];
  const intermediate = issueCertificate('Test Intermediate', intermediateExtensions, root);
  const leaf = issueCertificate(
    'Test Leaf',
    [{ extname: LEAF_OID, extn: ASN1_NULL }],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  function signPayload(payload) {
    const content = [{ alg: 'ES256', x5c }, payload].map(encodeJwsSegment).join('.');
    const key = { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' } as const;
    return `${content}.${sign('sha256', Buffer.from(content), key).toString('base64url')}`;
  }

  return { rootCertificate: root.der, signPayload };
}
