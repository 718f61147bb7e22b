export interface Answer<Body = any> {
  status: number;
  body: Body;
  headers: Headers;
}

/** `get`, `post` and the rest return the body and throw on a refusal; `call` never throws. */
export class Api {
  constructor(
    readonly url: string,
    readonly headers: Record<string, string> = {},
  ) {}

  withHeaders(headers: Record<string, string>): Api {
    return new Api(this.url, { ...this.headers, ...headers });
  }

  withToken(token: string): Api {
    return this.withHeaders({ authorization: `Bearer ${token}` });
  }

  /** Bytes are sent as they are, anything else as JSON. */
  async call<Body = any>(method: string, path: string, body?: unknown): Promise<Answer<Body>> {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...this.headers,
      },
      body: body instanceof Uint8Array ? new Uint8Array(body) : JSON.stringify(body),
    });
    const type = response.headers.get('content-type') ?? '';
    const bytes = Buffer.from(await response.arrayBuffer());
    let answer: unknown = bytes.length > 0 ? bytes : undefined;
    if (type.startsWith('text/')) answer = bytes.toString();
    if (type.startsWith('application/json')) answer = JSON.parse(bytes.toString());
    return { status: response.status, body: answer as Body, headers: response.headers };
  }

  get = <Body = any>(path: string) => this.#succeed<Body>('GET', path);
  post = <Body = any>(path: string, body?: unknown) => this.#succeed<Body>('POST', path, body);
  put = <Body = any>(path: string, body?: unknown) => this.#succeed<Body>('PUT', path, body);
  patch = <Body = any>(path: string, body?: unknown) => this.#succeed<Body>('PATCH', path, body);
  delete = <Body = any>(path: string, body?: unknown) => this.#succeed<Body>('DELETE', path, body);

  async #succeed<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    const answer = await this.call<Body>(method, path, body);
    if (answer.status < 400) return answer.body;
    throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
  }
}
