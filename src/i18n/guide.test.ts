import { expect, it } from 'vitest';
import { CATALOG } from './catalog';

const { guide, ...otherMessages } = CATALOG;

function listStrings(node) {
  return typeof node === 'string' ? [node] : Object.values(node).flatMap(listStrings);
}

it('matches docs/user-guide.md, which `npm run docs:guide` regenerates', async () => {
  const blocks = [
    '<!-- Generated from src/i18n/ar/guide.ts by `npm run docs:guide`. -->',
    '<div dir="rtl">',
    `# ${guide.title}`,
    guide.introduction,
    ...Object.values(guide.topics).flatMap(({ title, steps }) => [`## ${title}`, steps.replace(/^/gm, '- ')]),
    '</div>',
  ];
  await expect(`${blocks.join('\n\n')}\n`).toMatchFileSnapshot('../../docs/user-guide.md');
});

it('quotes only labels that the catalogue has', () => {
  const labels = new Set(listStrings(otherMessages));
  const quotedLabels = listStrings(guide)
    .join('\n')
    .match(/(?<=«)[^»]+/g);
  expect(quotedLabels.filter((label) => !labels.has(label))).toEqual([]);
});
