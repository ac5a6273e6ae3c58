// Debian's Firefox and WebKitGTK, which Playwright cannot drive, through WebDriver.
import { once } from 'node:events';
import { createServer } from 'node:net';
import { Builder, type WebDriver } from 'selenium-webdriver';
import { DriverService } from 'selenium-webdriver/remote';
import {
  freePort,
  scratchFolder,
  Service,
} from '../../server/src/testing/processes';

const FIREFOX_PREFERENCES = {
  'media.navigator.streams.fake': true,
  'media.navigator.permission.disabled': true,
  'media.autoplay.default': 0,
  // The machine may have no speaker.
  'media.cubeb.force_mock_context': true,
  'dom.storageManager.prompt.testing': true,
  'dom.storageManager.prompt.testing.allow': true,
  'ui.prefersReducedMotion': 1,
  // All that it would fetch or report by itself.
  'app.normandy.enabled': false,
  'app.update.disabledForTesting': true,
  'browser.newtabpage.enabled': false,
  'browser.region.network.url': '',
  'browser.safebrowsing.update.enabled': false,
  'browser.search.update': false,
  'datareporting.healthreport.uploadEnabled': false,
  'datareporting.policy.dataSubmissionEnabled': false,
  'datareporting.usage.uploadEnabled': false,
  'dom.push.connection.enabled': false,
  'extensions.getAddons.cache.enabled': false,
  'extensions.systemAddon.update.enabled': false,
  'extensions.update.enabled': false,
  'media.gmp-manager.updateEnabled': false,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'network.dns.disablePrefetch': true,
  'network.proxy.allow_bypass': false,
  'network.proxy.failover_direct': false,
  'network.trr.mode': 5,
  'services.settings.server': 'data:,#remote-settings-dummy/v1',
  'toolkit.telemetry.enabled': false,
};

export const ENGINES = {
  Firefox: {
    driver: 'geckodriver',
    capabilities: {
      browserName: 'firefox',
      'moz:firefoxOptions': {
        binary: '/usr/lib/firefox-esr/firefox-esr',
        prefs: FIREFOX_PREFERENCES,
      },
    },
  },
  // Under automation it keeps nothing on disk, as in a private window.
  WebKit: {
    driver: 'WebKitWebDriver',
    capabilities: {
      browserName: 'MiniBrowser',
      'webkitgtk:browserOptions': {
        args: [
          '--automation',
          '--enable-mock-capture-devices=true',
          '--enable-dns-prefetching=false',
          '--autoplay-policy=allow',
        ],
      },
    },
  },
};

/** A browser on a screen of its own, which reaches nothing but loopback. */
export async function startEngine(name: keyof typeof ENGINES) {
  const { driver, capabilities } = ENGINES[name];
  const screen = await new Service(
    ['Xvfb', '-displayfd', '1', '-nolisten', 'tcp'],
    /^\d+$/m,
    { quit: 'SIGTERM' },
  ).start();
  const deadEnd = createServer(socket => socket.destroy());
  await once(deadEnd.listen(0, '127.0.0.1'), 'listening');
  const proxy = `127.0.0.1:${(deadEnd.address() as any).port}`;
  const port = await freePort();
  const service = new DriverService(driver, {
    port,
    args: [`--port=${port}`],
    hostname: '127.0.0.1',
    env: {
      PATH: process.env.PATH,
      HOME: scratchFolder('browser'),
      LANG: 'C.UTF-8',
      DISPLAY: `:${/^\d+$/m.exec(screen.output)![0]}`,
      MOZ_DISABLE_NONLOCAL_CONNECTIONS: '1',
      MOZ_REMOTE_SETTINGS_DEVTOOLS: '1',
      NO_AT_BRIDGE: '1',
      WEBKIT_DISABLE_COMPOSITING_MODE: '1',
    },
  });
  const stopAround = async () => {
    await service.kill();
    await screen.stop();
    deadEnd.close();
  };
  try {
    const browser: WebDriver = await new Builder()
      .disableEnvironmentOverrides()
      .usingServer(await service.start())
      .withCapabilities({
        ...capabilities,
        proxy: {
          proxyType: 'manual',
          httpProxy: proxy,
          sslProxy: proxy,
          noProxy: ['127.0.0.1'],
        },
      })
      .build();
    return { browser, stop: () => browser.quit().finally(stopAround) };
  } catch (error) {
    await stopAround();
    throw error;
  }
}
