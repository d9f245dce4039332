import { test as baseTest, expect } from '@playwright/test';

import { RealServer } from '@/test/RealServer';

import { BrowserDevice, type BrowserDeviceOptions } from './BrowserDevice';

interface Fixtures {
  /** Set with `test.use`; the database is empty by default. */
  hasDemoData: boolean;
  server: RealServer;
  /** Opens the preview on a new device. An uncaught page error fails the test. */
  openDevice: (options?: BrowserDeviceOptions & { path?: string }) => Promise<BrowserDevice>;
}

export const test = baseTest.extend<Fixtures>({
  hasDemoData: [false, { option: true }],

  server: async ({ hasDemoData }, provide) => {
    const server = await RealServer.start({ hasDemoData });
    await provide(server);
    await server.close();
  },

  openDevice: async ({ browser, server }, provide) => {
    const devices: BrowserDevice[] = [];
    const pageErrors: Error[] = [];
    await provide(async ({ path = '/', ...options } = {}) => {
      const device = await BrowserDevice.open(browser, server, options);
      devices.push(device);
      device.page.on('pageerror', (error) => pageErrors.push(error));
      await device.page.goto(path);
      return device;
    });
    await Promise.all(devices.map((device) => device.close()));
    expect(pageErrors).toEqual([]);
  },
});
