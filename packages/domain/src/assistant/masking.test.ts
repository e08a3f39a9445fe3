import { describe, expect, it } from 'vitest';
import { toPlainText } from '../templates';
import { maskText, restoreMaskedText } from './masking';
import { buildNameKeys } from './nameMatching';

const NAME_KEYS = buildNameKeys(
  ['أحمد عبد الله الشاذلي', 'شركة الأفق للمقاولات'],
  ['هدى سمير إبراهيم', 'John Smith'],
);

describe('maskText', () => {
  it.each([
    ['حضر أحمد عبد الله الشاذلي الجلسة', 'حضر [اسم_1] الجلسة'],
    ['حضر احمد عبدالله الشاذلى الجلسة', 'حضر [اسم_1] الجلسة'],
    ['حضر أَحْمَــد\nعبد الله الجلسة', 'حضر [اسم_1] الجلسة'],
    ['ولأحمد حق وللشاذلي حق', 'ول[اسم_1] حق ول[اسم_2] حق'],
    ['ضد شركة الأفق للمقاولات وهي شركة مساهمة', 'ضد [اسم_1] وهي شركة مساهمة'],
    ['وكيل هدي سمير و JOHN SMITH', 'وكيل [اسم_1] و [اسم_2]'],
    ['هدى سمير، هدى سمير', '[اسم_1]، [اسم_1]'],
  ])('masks the names in %s', (text, expected) => {
    expect(maskText(text, NAME_KEYS).text).toBe(expected);
  });

  it.each(['28503140101234', '٢٨٥٠٣١٤٠١٠١٢٣٤', '2 850314 01 0123 4'])('masks the national ID %s', (id) => {
    expect(maskText(`رقمه ${id}.`, NAME_KEYS).text).toBe('رقمه [رقم_قومي_1].');
  });

  it.each(['01000000123', '٠١٠٠ ٠٠٠ ٠١٢٣', '+20 100-000-0123', '+20 0100 000 0123', '۰۱۰۰۰۰۰۰۱۲۳'])(
    'masks the mobile number %s',
    (mobile) => {
      expect(maskText(`هاتفه ${mobile}.`, NAME_KEYS).text).toBe('هاتفه [موبايل_1].');
    },
  );

  it('does not mask case numbers, dates or amounts', () => {
    const text = 'الدعوى 1245 لسنة 2026 بجلسة 2027-01-14 بمبلغ 1,000,000 جنيه';
    expect(maskText(text, NAME_KEYS).text).toBe(text);
  });
});

describe('restoreMaskedText', () => {
  it('restores the text, even one that already held a token', () => {
    const original = 'لأحمد الشاذلي [اسم_1] 28503140101234 و٠١٠٠٠٠٠٠١٢٣';
    const { text, originals } = maskText(original, NAME_KEYS);
    expect(restoreMaskedText(text, originals)).toBe(original);
  });

  it.each(['[اسم_١]', '[اسم 1]', '\\[اسم\\_1\\]', '{{اسم_1}}', '{{[اسم_1]}}'])(
    'accepts the token rewritten as %s',
    (token) => {
      expect(restoreMaskedText(token, ['هدى'])).toBe('هدى');
    },
  );

  it('leaves an unknown token unchanged', () => {
    expect(restoreMaskedText('[اسم_2]', ['هدى'])).toBe('[اسم_2]');
  });

  it('restores a value as text and not as markup', () => {
    expect(toPlainText(restoreMaskedText('[اسم_1]', ['$& {{x}}']))).toBe('$& {{x}}');
  });
});
