import { expect, test } from 'vitest';

import { readServerAddress } from '@/lib/server-address';

test.each([
  [' 192.168.1.20:8080 ', 'http://192.168.1.20:8080'],
  ['http://10.0.0.5:8080/app/floor', 'http://10.0.0.5:8080'],
  ['Counter.local:8080', 'http://counter.local:8080'],
  ['club.example.com', 'https://club.example.com'],
  ['HTTPS://club.example.com/', 'https://club.example.com'],
])('%j is %s', (typed, value) => {
  expect(readServerAddress(typed)).toEqual({ value });
});

test.each([
  'http://club.example.com',
  'http://203.0.113.9',
  'http://172.32.0.1',
  'http://192.168.1.20.example.com',
  'ftp://192.168.1.20',
  '',
])('%j is refused', (typed) => {
  expect(readServerAddress(typed)).toHaveProperty('problem');
});
