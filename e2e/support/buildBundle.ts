import type { FullConfig } from '@playwright/test';

/** Metro builds on the first request, which can take longer than a test's timeout. */
export default async function buildBundle(config: FullConfig): Promise<void> {
  const baseUrl = config.projects[0]?.use.baseURL ?? '';
  const html = await (await fetch(baseUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1] ?? '';
  const response = await fetch(new URL(bundlePath.replaceAll('&amp;', '&'), baseUrl));
  const body = await response.text();
  if (!response.ok)
    throw new Error(`Metro answered ${response.status} for ${bundlePath}: ${body.slice(0, 1000)}`);
}
