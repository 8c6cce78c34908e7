/** Calls the server as one user, for demo data, tests and benchmarks. */
export class ApiClient {
  constructor(
    readonly apiUrl: string,
    readonly token?: string,
  ) {}

  get<Result>(path: string): Promise<Result> {
    return this.sendRequest('GET', path);
  }

  post<Result>(path: string, body?: object): Promise<Result> {
    return this.sendRequest('POST', path, body);
  }

  put<Result>(path: string, body: object): Promise<Result> {
    return this.sendRequest('PUT', path, body);
  }

  patch<Result>(path: string, body: object): Promise<Result> {
    return this.sendRequest('PATCH', path, body);
  }

  delete(path: string): Promise<void> {
    return this.sendRequest('DELETE', path);
  }

  private async sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const response = await fetch(this.apiUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(this.token && {Authorization: `Bearer ${this.token}`}),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text.slice(0, 500)}`);
    }
    return JSON.parse(text || 'null');
  }
}
