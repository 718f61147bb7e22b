import type { Reading } from '@/lib/typed-values';

const LOCAL_IPV4 = /^(10\.\d+|127\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;
const LOCAL_IPV6 = /^\[(::1|f[cd][\da-f]{2}:.*|fe80:.*)\]$/;
const LOCAL_NAME = /^[a-z\d-]+$|\.(local|lan|internal|home\.arpa)$/;

const isLocal = (host: string): boolean =>
  [LOCAL_IPV4, LOCAL_IPV6, LOCAL_NAME].some((pattern) => pattern.test(host));

const parseUrl = (text: string): URL | null => {
  try {
    return new URL(text);
  } catch {
    return null;
  }
};

/** Reads an address as typed or pasted. Passwords travel unencrypted only inside the hall. */
export const readServerAddress = (typed: string): Reading<string> => {
  const text = typed.trim();
  const hasScheme = text.includes('://');
  const url = parseUrl(hasScheme ? text : `http://${text}`);
  if (!url?.hostname || !['http:', 'https:'].includes(url.protocol)) {
    return { problem: 'Enter an address such as 192.168.1.20:8080 or club.example.com' };
  }
  if (url.protocol === 'https:' || isLocal(url.hostname)) return { value: url.origin };
  if (!hasScheme) return { value: `https://${url.host}` };
  return { problem: 'Outside your own network, the address must start with https://' };
};
