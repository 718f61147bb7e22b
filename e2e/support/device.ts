import type { TestAccount, TestServer } from '@billiard-club/backend/test-support';
import type { BrowserContext, Locator, Page, WebSocketRoute } from '@playwright/test';

type Scope = Page | Locator;

const named = (name: string | RegExp) => ({ name, exact: typeof name === 'string' });

/** One phone or till: a browser context with storage of its own. A string name must match whole. */
export class Device {
  /** Presses so far, by any means but the keyboard. Set it to zero before a flow. */
  taps = 0;
  /** Errors that the page did not catch. Any left here fail the test. */
  readonly crashes: Error[] = [];
  #connected = true;
  #inFlight = new Set<unknown>();
  #lastTrafficMs = 0;
  #sockets: WebSocketRoute[] = [];

  private constructor(
    readonly page: Page,
    readonly server: TestServer,
  ) {}

  static async create(context: BrowserContext, server: TestServer): Promise<Device> {
    await context.clock.install({ time: server.clock.now() });
    const device = new Device(await context.newPage(), server);
    device.page.on('pageerror', (error) => device.crashes.push(error));
    const ended = (request: unknown) => {
      device.#inFlight.delete(request);
      device.#lastTrafficMs = Date.now();
    };
    device.page.on('request', (request) => device.#inFlight.add(request));
    device.page.on('requestfinished', ended).on('requestfailed', ended);
    device.page.on('domcontentloaded', () => device.#inFlight.clear());
    await context.exposeFunction('countTap', () => device.taps++);
    await context.addInitScript("addEventListener('pointerdown', () => countTap(), true)");
    await context.routeWebSocket(/\/live/, async (socket) => {
      if (!device.#connected) return socket.close();
      device.#sockets.push(socket, socket.connectToServer());
    });
    return device;
  }

  /** Waits, for five seconds at most, until the page has stopped calling the server. */
  async settle(): Promise<void> {
    const deadline = Date.now() + 5000;
    do {
      await new Promise((resolve) => setTimeout(resolve, 400));
    } while (
      Date.now() < deadline &&
      (this.#inFlight.size > 0 || Date.now() - this.#lastTrafficMs < 400)
    );
  }

  /** Stores a sign-in as the app would, to spare each test the form. */
  async storeSignIn({ api, token, userId }: TestAccount, branchId?: string): Promise<void> {
    const stored = (state: object) => JSON.stringify({ state, version: 0 });
    const entries = {
      'sign-in': stored({ token, userId, me: await api.get('/me') }),
      branch: stored({ branchId: branchId ?? null }),
    };
    await this.page.goto(`${this.server.url}/health`);
    await this.page.evaluate((items) => void Object.assign(localStorage, items), entries);
  }

  /** Loads the app at a screen's path, such as `settings`. */
  async goto(path = ''): Promise<void> {
    await this.page.goto(`${this.server.url}/app/${path}`);
  }

  button(name: string | RegExp, within: Scope = this.page): Locator {
    return within.getByRole('button', named(name));
  }

  /** Presses the button, tab, chip or switch of this name, in the topmost dialog if one is open. */
  async tap(name: string | RegExp): Promise<void> {
    const open = this.page.getByRole('dialog').or(this.page.getByRole('alertdialog'));
    const noDialog = this.page.locator('body').filter({ hasNot: open });
    const scope = noDialog.or(open.last());
    const roles = ['tab', 'link', 'radio', 'checkbox', 'switch'] as const;
    await roles
      .reduce(
        (found, role) => found.or(scope.getByRole(role, named(name))),
        this.button(name, scope),
      )
      .click();
  }

  field(label: string): Locator {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'));
  }

  /** Types into each field, by its label. */
  async fill(values: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  /** Text that can be seen: screens further down the stack stay in the page, hidden. */
  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  /**
   * Cuts this device off from the server. With `keepAppFiles` the app can still be reloaded, as a
   * phone can be restarted, and the browser believes that it is online.
   */
  async disconnect({ keepAppFiles = false } = {}): Promise<void> {
    this.#connected = false;
    const context = this.page.context();
    if (keepAppFiles) await context.route(isApiCall, (route) => route.abort('connectionrefused'));
    else await context.setOffline(true);
    await Promise.allSettled(this.#sockets.splice(0).map((socket) => socket.close()));
  }

  async reconnect(): Promise<void> {
    this.#connected = true;
    await this.page.context().unroute(isApiCall);
    await this.page.context().setOffline(false);
  }
}

const isApiCall = (url: URL): boolean => !url.pathname.startsWith('/app/');
