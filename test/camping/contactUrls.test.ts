import {
  buildEmailUrl,
  buildPhoneUrl,
  buildWebsiteUrl,
  formatWebsiteHost,
} from '@/utils/contactUrls';

test.each([
  ['+376 850 374', 'tel:+376850374'],
  ['+49 (0)7531 / 12-34', 'tel:+4975311234'],
  ['(+34) 936 330 637', 'tel:+34936330637'],
  ['(0)7531 1234', 'tel:075311234'],
  ['+39 0471 123456', 'tel:+390471123456'],
  ['+49 7531 1234, +49 7531 5678', 'tel:+4975311234'],
  ['07531 1234 ext. 5', 'tel:075311234'],
])('the phone number %s dials %s', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

test('an e-mail address adds no mail headers', () => {
  expect(buildEmailUrl('a@example.com?subject=x')).toBe('mailto:a@example.com%3Fsubject%3Dx');
});

test.each([
  ['www.example.com', 'https://www.example.com'],
  ['HTTP://example.com/A', 'http://example.com/A'],
  ['sms:123', 'https://sms:123'],
])('the website %s opens %s', (website, expectedUrl) => {
  expect(buildWebsiteUrl(website)).toBe(expectedUrl);
});

test('a website is labelled with its host', () => {
  expect(formatWebsiteHost('https://www.example.com/en?a=1')).toBe('example.com');
});
