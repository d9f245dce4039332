import type { FullConfig } from '@playwright/test';

/** Metro builds on the first request, which would otherwise count toward a test's timeout. */
export default async function buildPreviewBundle(config: FullConfig): Promise<void> {
  const previewUrl = config.projects[0]?.use.baseURL ?? '';
  const html = await (await fetch(previewUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`${previewUrl} has no script: ${html}`);

  const response = await fetch(new URL(bundlePath, previewUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`The preview failed to build: ${JSON.parse(body).message}`);
}
