import type { Page } from 'playwright-core';

/** Counts the POSTs to a path. The server acts on the first `lost` of them, but its answer never arrives. */
export async function watchPosts(page: Page, path: string, { lost = 0 } = {}) {
  const posts = { count: 0 };
  await page.route(
    ({ pathname }) => pathname === path,
    async (route) => {
      if (route.request().method() !== 'POST') return route.fallback();
      posts.count += 1;
      if (posts.count > lost) return route.fallback();
      await route.fetch();
      await route.abort('connectionreset');
    },
  );
  return posts;
}
