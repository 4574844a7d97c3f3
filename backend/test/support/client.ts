import { randomUUID } from 'node:crypto';

export const PASSWORD = 'río arriba 2027';

/** A caller of the HTTP API. `send` returns status and body; the named methods return the body and throw on a refusal. */
export function apiClient(url, token?) {
  async function send(method, path, body?, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData || body instanceof Blob);
    const response = await fetch(`${url}/api${path.replace(/^\/api/, '')}`, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const json = response.headers.get('Content-Type')?.includes('json');
    return { status: response.status, headers: response.headers, body: json ? JSON.parse(bytes.toString()) : bytes };
  }
  const expectingSuccess = (method) => async (path, body?, headers?) => {
    const reply = await send(method, path, body, headers);
    if (reply.status >= 400) throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  };
  return {
    token,
    send,
    get: expectingSuccess('GET'),
    post: expectingSuccess('POST'),
    put: expectingSuccess('PUT'),
    patch: expectingSuccess('PATCH'),
    delete: expectingSuccess('DELETE'),
  };
}

export async function signUpAt(url, fields = {}) {
  const account = { email: `${randomUUID()}@example.com`, password: PASSWORD, displayName: 'Ana Prueba', ...fields };
  const { token, user } = await apiClient(url).post('/auth/sign-up', account);
  return { ...apiClient(url, token), user };
}

export function multipart(bytes, fields = {}, name = 'file.jpg') {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.append(field, value);
  form.append('file', new Blob([bytes]), name);
  return form;
}
