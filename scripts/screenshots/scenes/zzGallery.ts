import type { Scene } from '../scene';
export const scenes: Scene[] = ['main', 'form', 'load', 'sheet', 'long'].map((p) => ({
  name: `zz-${p}`,
  login: null,
  path: `/zz-gallery?p=${p}`,
  runSteps: async (page) => {
    if (p === 'form' || p === 'sheet')
      await page.getByRole('button', { name: /^(Save|Go)$/ }).click();
  },
}));
