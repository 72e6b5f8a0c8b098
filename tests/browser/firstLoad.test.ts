import type { Request } from 'playwright-core';
import { expect, test } from 'vitest';
import { press, see } from './support/page';
import { webApp } from './support/webApp';

const web = webApp();
const BUDGET_BYTES = 1_000_000;

test('the first load, as far as the Korean sign-in form, transfers under 1.0 MB', async ({
  annotate,
}) => {
  const requests: Request[] = [];
  const page = await web.open(null, {
    language: 'ko',
    prepare: async (opening) => opening.on('request', (request) => requests.push(request)),
  });
  await press(page, '이미 계정이 있어요');
  await see(page, '비밀번호를 잊었어요');
  await page.evaluate(() => document.fonts.ready);

  const sizes = await Promise.all(requests.map((request) => request.sizes()));
  const transferred = sizes.reduce(
    (sum, size) => sum + size.responseHeadersSize + size.responseBodySize,
    0,
  );
  await annotate(`${transferred} bytes in ${requests.length} requests`);
  expect(requests.some((request) => request.url().endsWith('.woff2'))).toBe(true);
  expect(transferred).toBeLessThan(BUDGET_BYTES);
});
