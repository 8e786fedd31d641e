import 'reflect-metadata';

import {X509Certificate} from 'node:crypto';

import {BasicConstraintsExtension, Extension, X509CertificateGenerator} from '@peculiar/x509';

/** The extensions that mark Apple's intermediate and signing certificates. */
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const DER_NULL = Uint8Array.of(0x05, 0x00);
const ALGORITHM = {name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256'};

export interface CertificateChain {
  root: X509Certificate;
  intermediate: X509Certificate;
  leaf: X509Certificate;
  signingKey: CryptoKey;
}

/** Tests set these to make a chain that the verifier must refuse. */
export interface ChainOptions {
  intermediateOid?: string;
  leafOid?: string;
  notAfter?: Date;
}

interface Identity {
  name: string;
  keys: CryptoKeyPair;
}

async function generateIdentity(role: string): Promise<Identity> {
  return {name: `CN=Veduta Dev Store ${role}`, keys: await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify'])};
}

/** Generates a chain shaped like the App Store's. Its keys exist only in this process's memory. */
export async function generateCertificateChain(options: ChainOptions = {}): Promise<CertificateChain> {
  const {intermediateOid = INTERMEDIATE_OID, leafOid = LEAF_OID, notAfter = new Date('2049-01-01')} = options;

  async function issueCertificate(subject: Identity, issuer: Identity, extensions: Extension[]): Promise<X509Certificate> {
    const certificate = await X509CertificateGenerator.create({
      subject: subject.name,
      issuer: issuer.name,
      publicKey: subject.keys.publicKey,
      signingKey: issuer.keys.privateKey,
      signingAlgorithm: ALGORITHM,
      notBefore: new Date('2000-01-01'),
      notAfter,
      extensions,
    });
    return new X509Certificate(certificate.toString('pem'));
  }

  const [root, intermediate, leaf] = await Promise.all(['Root', 'Intermediate', 'Signing'].map(generateIdentity));
  const authorityExtension = new BasicConstraintsExtension(true);
  return {
    root: await issueCertificate(root, root, [authorityExtension]),
    intermediate: await issueCertificate(intermediate, root, [authorityExtension, new Extension(intermediateOid, false, DER_NULL)]),
    leaf: await issueCertificate(leaf, intermediate, [new Extension(leafOid, false, DER_NULL)]),
    signingKey: leaf.keys.privateKey,
  };
}
