import { expect, it } from 'vitest';
import { forceRightToLeft } from './textDirection';

it.each(['PDF · ٣ صفحات', '2027 CIB ضد أحمد'])('marks %s, whose first letter is Latin', (text) => {
  expect(forceRightToLeft(text)).toBe(`\u200f${text}`);
});

it.each(['ملف PDF جديد', 'Galaxy A15', '١٢٣', ''])('leaves "%s" unchanged', (text) => {
  expect(forceRightToLeft(text)).toBe(text);
});
